import { Screen } from '../components/common/Screen';

export function PastListsScreen() {
  return <Screen title="PastLists">{null}</Screen>;
}
