import { Screen } from '../components/common/Screen';

export function ReviewFormScreen() {
  return <Screen title="ReviewForm">{null}</Screen>;
}
