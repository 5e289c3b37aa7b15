import { Screen } from '../components/common/Screen';

export function SavedMatchesScreen() {
  return <Screen title="SavedMatches">{null}</Screen>;
}
