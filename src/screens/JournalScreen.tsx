import { Screen } from '../components/common/Screen';

export function JournalScreen() {
  return <Screen title="Journal">{null}</Screen>;
}
