import { PolicyPage } from '../components/settings/PolicyPage';
import { COMMUNITY_RULES } from '../components/settings/policyTexts';

export function CommunityRulesScreen() {
  return <PolicyPage {...COMMUNITY_RULES} />;
}
