import { mealSchema } from '@corklight/core/list_scans/listScan';
import { Button } from '../components/common/Button';
import { ErrorNotice } from '../components/common/ErrorNotice';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { ListProgress } from '../components/list_scans/ListProgress';
import { MealField } from '../components/list_scans/MealField';
import { PhotoSlots } from '../components/list_scans/PhotoSlots';
import { useListRequest, useListSubmission } from '../hooks/useListRequest';
import type { ScreenProps } from '../navigation/routes';
import { setDraftMeal, useKeptPhotoStore } from '../stores/keptPhotos';
import { describeError } from '../utils/describeError';

export function ListPhotosScreen({ navigation }: ScreenProps<'ListPhotos'>) {
  const { list: photoIds, meal } = useKeptPhotoStore(state => state);
  const request = useListRequest();
  const submitList = useListSubmission();

  if (request?.status === 'pending') {
    return (
      <Screen title="Wine list">
        <ListProgress {...request} />
      </Screen>
    );
  }
  // An error no longer applies once a page is added or removed.
  const hasFailed = request?.status === 'failed' && request.photoIds === photoIds;
  return (
    <Screen
      title="Wine list"
      footer={
        <>
          <ErrorNotice message={hasFailed ? describeError(request.error) : null} />
          <Button
            label={hasFailed ? 'Try again' : 'Rank this list'}
            isDisabled={photoIds.length === 0 || !mealSchema.safeParse(meal).success}
            onPress={submitList}
          />
        </>
      }
    >
      <Section
        title="Your photos"
        subtitle={
          photoIds.length === 0
            ? 'Add a photo of each page, up to four.'
            : 'They stay on this phone until the list is read.'
        }
      >
        <PhotoSlots photoIds={photoIds} onAdd={navigation.goBack} />
      </Section>
      <MealField value={meal} onChangeText={setDraftMeal} />
    </Screen>
  );
}
