import { CommunityRulesScreen } from '../screens/CommunityRulesScreen';
import { ModerationScreen } from '../screens/ModerationScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ReviewFormScreen } from '../screens/ReviewFormScreen';
import { RewardsScreen } from '../screens/RewardsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TokenHistoryScreen } from '../screens/TokenHistoryScreen';
import type { RouteTable } from './routes';

export type CommunityRouteParams = {
  ReviewForm: { wineId: string };
  Rewards: undefined;
  TokenHistory: undefined;
  Settings: undefined;
  Moderation: undefined;
  CommunityRules: undefined;
  Privacy: undefined;
};

export const COMMUNITY_ROUTES: RouteTable<CommunityRouteParams> = {
  ReviewForm: { component: ReviewFormScreen },
  Rewards: { component: RewardsScreen },
  TokenHistory: { component: TokenHistoryScreen },
  Settings: { component: SettingsScreen },
  Moderation: { component: ModerationScreen },
  CommunityRules: { component: CommunityRulesScreen },
  Privacy: { component: PrivacyScreen },
};
