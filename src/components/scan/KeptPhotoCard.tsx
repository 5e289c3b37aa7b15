import { StyleSheet } from 'react-native';
import { confirmAction } from '../../stores/dialog';
import { discardPhotos } from '../../stores/keptPhotos';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Card, Column, Row } from '../common/Layout';
import { PhotoThumbnail } from './PhotoThumbnail';

interface KeptPhotoCardProps {
  title: string;
  /** The photos that the discard button removes. The last one is shown. */
  photoIds: string[];
  discardLabel: string;
  action: ButtonProps;
}

export function KeptPhotoCard({ title, photoIds, discardLabel, action }: KeptPhotoCardProps) {
  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `${discardLabel}?`,
      message: 'Corklight hasn’t read it yet.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardPhotos(photoIds);
    }
  }

  return (
    <Card style={styles.card}>
      <Row>
        <PhotoThumbnail photoId={photoIds[photoIds.length - 1]} />
        <Column isFlexible>
          <AppText variant="label" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        </Column>
        <IconButton
          label={discardLabel}
          icon="trash-outline"
          size={20}
          color="hint"
          onPress={confirmDiscard}
        />
        <Button {...action} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
});
