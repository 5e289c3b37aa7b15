import { Screen } from '../components/common/Screen';

export function SommelierScreen() {
  return (
    <Screen kind="tab" title="Sommelier">
      {null}
    </Screen>
  );
}
