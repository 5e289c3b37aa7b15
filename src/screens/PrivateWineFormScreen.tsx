import { Screen } from '../components/common/Screen';

export function PrivateWineFormScreen() {
  return <Screen title="PrivateWineForm">{null}</Screen>;
}
