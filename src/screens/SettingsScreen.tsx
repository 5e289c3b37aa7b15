import { Screen } from '../components/common/Screen';

export function SettingsScreen() {
  return <Screen title="Settings">{null}</Screen>;
}
