import { Screen } from '../components/common/Screen';

export function ImportScreen() {
  return <Screen title="Import">{null}</Screen>;
}
