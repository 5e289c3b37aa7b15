import { Screen } from '../components/common/Screen';

export function ScanScreen() {
  return (
    <Screen kind="tab" title="Scan">
      {null}
    </Screen>
  );
}
