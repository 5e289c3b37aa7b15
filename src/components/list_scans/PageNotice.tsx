import { RETAKE_HINT, type ListPage, type PageStatus } from '@corklight/core/list_scans/listScan';
import { hasErrorCode } from '@corklight/core/errors';
import { acquirePhoto, type PhotoSource } from '../../device/acquirePhoto';
import { getDevice } from '../../device/deviceRegistry';
import { useRetakeListPage } from '../../hooks/useListScans';
import { showErrorToast } from '../../stores/toast';
import { describeError } from '../../utils/describeError';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { InlineError } from '../common/InlineError';
import { Card, Row } from '../common/Layout';

type FailedPageStatus = Exclude<PageStatus, 'read'>;

const STATUS_TEXTS: Record<FailedPageStatus, { phrase: string; hint?: string }> = {
  unreadable: { phrase: "couldn't be read", hint: RETAKE_HINT },
  partlyRead: {
    phrase: 'was only partly read',
    hint: `Some wines or prices may be missing or wrong. ${RETAKE_HINT}`,
  },
  noWines: { phrase: 'has no wines on it' },
};

/** Resending a rejected photo would fail again. */
function isPhotoRejected(error: Error): boolean {
  return hasErrorCode(error, 'failed-precondition') || hasErrorCode(error, 'invalid-argument');
}

/** Says that a page is missing from the list, and reads a new photo of it. */
export function PageNotice({ page, status }: { page: ListPage; status: FailedPageStatus }) {
  const retake = useRetakeListPage(page);
  const pageNumber = page.pageIndex + 1;
  const { phrase, hint } = STATUS_TEXTS[status];

  async function retakePage(source: PhotoSource): Promise<void> {
    try {
      const photo = await acquirePhoto(source);
      if (photo) {
        retake.mutate(await getDevice().photos.compressPhoto(photo));
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Card surface="raised" gap="sm">
      <Row>
        <Icon name="alert-circle-outline" color="warning" />
        <AppText variant="strong">{`Page ${pageNumber} ${phrase}`}</AppText>
      </Row>
      {hint && <AppText variant="small">{hint}</AppText>}
      <InlineError message={retake.error && describeError(retake.error)} />
      {retake.isError && !isPhotoRejected(retake.error) && (
        <Button
          label="Send it again"
          variant="secondary"
          onPress={() => retake.mutate(retake.variables)}
        />
      )}
      <Row isWrapping>
        <Button
          label={retake.isPending ? 'Reading…' : 'Retake'}
          accessibleLabel={`Retake page ${pageNumber}`}
          variant="secondary"
          icon="camera-outline"
          isFlexible
          isLoading={retake.isPending}
          onPress={() => retakePage('camera')}
        />
        <Button
          label="Pick from photos"
          variant="plain"
          isFlexible
          isDisabled={retake.isPending}
          onPress={() => retakePage('library')}
        />
      </Row>
    </Card>
  );
}
