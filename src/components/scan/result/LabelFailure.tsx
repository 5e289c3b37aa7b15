import { isNonWineError } from '@corklight/core/bottle_scans/nonWineProducts';
import { hasErrorCode } from '@corklight/core/errors';
import { useNavigation } from '@react-navigation/native';
import { confirmAction } from '../../../stores/dialog';
import { discardPhotos } from '../../../stores/keptPhotos';
import type { ButtonProps } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { describeScanFailure, listWaitingScanActions } from '../scanFailure';

interface LabelFailureProps {
  scanId: string;
  error: Error;
  onRetry(): void;
}

export function LabelFailure({ scanId, error, onRetry }: LabelFailureProps) {
  const navigation = useNavigation();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard this photo?',
      message: 'Corklight hasn’t read it yet.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await discardPhotos([scanId]);
    }
  }

  if (isNonWineError(error)) {
    return (
      <EmptyState
        scene="search"
        title="That doesn’t look like wine"
        hint={error.message}
        actions={[
          { label: 'Scan another bottle', onPress: navigation.goBack },
          { label: 'Search for a wine', onPress: () => navigation.navigate('Search') },
        ]}
      />
    );
  }
  const actions: ButtonProps[] = hasErrorCode(error, 'invalid-argument')
    ? [{ label: 'Scan again', onPress: navigation.goBack }]
    : listWaitingScanActions(error, {
        onRetry,
        onKeep: navigation.goBack,
        onDiscard: confirmDiscard,
      });
  return (
    <EmptyState
      {...describeScanFailure(error, 'photo')}
      scene={hasErrorCode(error, 'offline') ? 'offline' : 'error'}
      actions={actions}
    />
  );
}
