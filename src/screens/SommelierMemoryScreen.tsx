import { Screen } from '../components/common/Screen';

export function SommelierMemoryScreen() {
  return <Screen title="SommelierMemory">{null}</Screen>;
}
