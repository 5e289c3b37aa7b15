import { Screen } from '../components/common/Screen';

export function BottleFormScreen() {
  return <Screen title="BottleForm">{null}</Screen>;
}
