import { Screen } from '../components/common/Screen';

export function CellarScreen() {
  return (
    <Screen kind="tab" title="Cellar">
      {null}
    </Screen>
  );
}
