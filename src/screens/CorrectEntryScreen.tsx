import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { SkeletonRows } from '../components/common/Skeleton';
import { WineChooser } from '../components/search/WineChooser';
import { useCorrectListEntry } from '../hooks/useListScans';
import type { ScreenProps } from '../navigation/routes';

export function CorrectEntryScreen({ navigation, route }: ScreenProps<'CorrectEntry'>) {
  const { listScanId, entryIndex, entryName, isMatched } = route.params;
  const correctEntry = useCorrectListEntry(listScanId, entryIndex);
  const selectWine = (wineId: string | null) =>
    correctEntry.mutate(wineId, { onSuccess: () => navigation.goBack() });
  if (correctEntry.isPending) {
    return (
      <Screen kind="form" title="Which wine is it?">
        <SkeletonRows />
      </Screen>
    );
  }
  return (
    <Screen
      kind="form"
      title="Which wine is it?"
      isScrollable={false}
      footer={
        isMatched && (
          <Button
            label="It’s not in the catalog"
            variant="secondary"
            onPress={() => selectWine(null)}
          />
        )
      }
    >
      <WineChooser initialText={entryName} onSelect={wine => selectWine(wine.id)} />
    </Screen>
  );
}
