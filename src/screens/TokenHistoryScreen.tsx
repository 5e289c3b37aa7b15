import { Screen } from '../components/common/Screen';

export function TokenHistoryScreen() {
  return <Screen title="TokenHistory">{null}</Screen>;
}
