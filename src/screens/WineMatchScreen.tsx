import { Screen } from '../components/common/Screen';

export function WineMatchScreen() {
  return <Screen title="WineMatch">{null}</Screen>;
}
