import { Screen } from '../components/common/Screen';

export function PrivacyScreen() {
  return <Screen title="Privacy">{null}</Screen>;
}
