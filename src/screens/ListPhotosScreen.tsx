import { mealSchema } from '@corklight/core/list_scans/listScan';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { SubmitButton } from '../components/common/SubmitButton';
import { ListProgress } from '../components/list_scans/ListProgress';
import { MealField } from '../components/list_scans/MealField';
import { PhotoSlots } from '../components/list_scans/PhotoSlots';
import { useListParsing } from '../hooks/useListScans';
import type { ScreenProps } from '../navigation/routes';
import { setDraftMeal, useKeptPhotoStore } from '../stores/keptPhotos';

export function ListPhotosScreen({ navigation }: ScreenProps<'ListPhotos'>) {
  const { list: photoIds, meal } = useKeptPhotoStore(state => state);
  const { parseList, completedPageCount } = useListParsing();

  function submitList(): void {
    parseList.mutate(
      { photoIds, meal },
      { onSuccess: listScan => navigation.replace('ListScan', { listScanId: listScan.id }) },
    );
  }

  if (parseList.isPending || parseList.isSuccess) {
    return (
      <Screen title="Wine list">
        <ListProgress
          pageCount={parseList.variables.photoIds.length}
          completedPageCount={completedPageCount}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Wine list"
      footer={
        <SubmitButton
          mutation={parseList}
          label={parseList.error ? 'Try again' : 'Rank this list'}
          isDisabled={photoIds.length === 0 || !mealSchema.safeParse(meal).success}
          onPress={submitList}
        />
      }
    >
      <Section title="Your photos" subtitle="They stay on this phone until the list is read.">
        <PhotoSlots photoIds={photoIds} onAdd={navigation.goBack} />
      </Section>
      <MealField value={meal} onChangeText={setDraftMeal} />
    </Screen>
  );
}
