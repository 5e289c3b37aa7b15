import { Screen } from '../components/common/Screen';

export function RewardsScreen() {
  return <Screen title="Rewards">{null}</Screen>;
}
