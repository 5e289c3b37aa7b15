import { Screen } from '../components/common/Screen';

export function ProfileScreen() {
  return (
    <Screen kind="tab" title="Profile">
      {null}
    </Screen>
  );
}
