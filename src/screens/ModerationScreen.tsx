import { Screen } from '../components/common/Screen';

export function ModerationScreen() {
  return <Screen title="Moderation">{null}</Screen>;
}
