import { Screen } from '../components/common/Screen';

export function TastingFormScreen() {
  return <Screen title="TastingForm">{null}</Screen>;
}
