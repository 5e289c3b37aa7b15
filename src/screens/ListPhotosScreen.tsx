import { hasErrorCode } from '@corklight/core/errors';
import { mealSchema, RETAKE_HINT } from '@corklight/core/list_scans/listScan';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ErrorNotice } from '../components/common/ErrorNotice';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { ListProgress } from '../components/list_scans/ListProgress';
import { MealField } from '../components/list_scans/MealField';
import { PhotoSlots } from '../components/list_scans/PhotoSlots';
import { useListRequest, useListSubmission } from '../hooks/useListRequest';
import { useScanNavigation } from '../hooks/useScanNavigation';
import { discardPhotos, setDraftMeal, useKeptPhotoStore } from '../stores/keptPhotos';
import { describeError } from '../utils/describeError';

export function ListPhotosScreen() {
  const { openCamera } = useScanNavigation();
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
  const areAllPagesUnreadable = hasFailed && hasErrorCode(request.error, 'failed-precondition');

  function retakePhotos(): void {
    openCamera();
    void discardPhotos(photoIds);
  }

  return (
    <Screen
      title="Wine list"
      footer={
        <>
          <ErrorNotice message={hasFailed ? describeError(request.error) : null} />
          {areAllPagesUnreadable ? (
            <>
              <AppText variant="small">{RETAKE_HINT}</AppText>
              <Button label="Retake" icon="camera-outline" onPress={retakePhotos} />
            </>
          ) : (
            <Button
              label={hasFailed ? 'Try again' : 'Rank this list'}
              isDisabled={photoIds.length === 0 || !mealSchema.safeParse(meal).success}
              onPress={submitList}
            />
          )}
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
        <PhotoSlots photoIds={photoIds} onAdd={openCamera} />
      </Section>
      <MealField value={meal} onChangeText={setDraftMeal} />
    </Screen>
  );
}
