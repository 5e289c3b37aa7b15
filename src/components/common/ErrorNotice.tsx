import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

/** An error of a whole form, shown above its button. A field's own error is an InlineError. */
export function ErrorNotice({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  return message ? (
    <Row style={styles.notice}>
      <Icon name="alert-circle" color="errorText" />
      <AppText role="alert" variant="small" color="heading">
        {message}
      </AppText>
    </Row>
  ) : null;
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.errorTint,
  },
});
