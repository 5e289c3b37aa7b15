import { BlockedAuthorsScreen } from '../screens/BlockedAuthorsScreen';
import { CommunityRulesScreen } from '../screens/CommunityRulesScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { ModerationLogScreen } from '../screens/ModerationLogScreen';
import { ModerationScreen } from '../screens/ModerationScreen';
import { PalateReportScreen } from '../screens/PalateReportScreen';
import { PerkCodesScreen } from '../screens/PerkCodesScreen';
import { PerkFormScreen } from '../screens/PerkFormScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { PublicNameScreen } from '../screens/PublicNameScreen';
import { ReviewFormScreen } from '../screens/ReviewFormScreen';
import { RewardsScreen } from '../screens/RewardsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SuspendedMembersScreen } from '../screens/SuspendedMembersScreen';
import { TastingFlightsScreen } from '../screens/TastingFlightsScreen';
import { TokenHistoryScreen } from '../screens/TokenHistoryScreen';
import type { CommunityRouteParams } from './params/communityParams';
import type { RouteTable } from './routes';

export const COMMUNITY_ROUTES: RouteTable<CommunityRouteParams> = {
  ReviewForm: { component: ReviewFormScreen, isForm: true },
  Rewards: { component: RewardsScreen, path: 'rewards' },
  TokenHistory: { component: TokenHistoryScreen, path: 'tokens' },
  PalateReport: { component: PalateReportScreen, path: 'palate-report' },
  TastingFlights: { component: TastingFlightsScreen, path: 'tasting-flights' },
  Moderation: { component: ModerationScreen, path: 'moderation' },
  SuspendedMembers: { component: SuspendedMembersScreen },
  ModerationLog: { component: ModerationLogScreen },
  PerkCodes: { component: PerkCodesScreen, isForm: true },
  PerkForm: { component: PerkFormScreen, isForm: true },
  Settings: { component: SettingsScreen, path: 'settings' },
  PublicName: { component: PublicNameScreen, isForm: true },
  BlockedAuthors: { component: BlockedAuthorsScreen },
  CommunityRules: { component: CommunityRulesScreen, path: 'community-rules' },
  Privacy: { component: PrivacyScreen, path: 'privacy' },
  Credits: { component: CreditsScreen },
  DeleteAccount: { component: DeleteAccountScreen },
};
