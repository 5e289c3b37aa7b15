import { Screen } from '../components/common/Screen';

export function CommunityRulesScreen() {
  return <Screen title="CommunityRules">{null}</Screen>;
}
