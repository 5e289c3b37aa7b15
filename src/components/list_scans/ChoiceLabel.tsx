import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

/** The role of an order card. Only the recommended one gets a badge. */
export function ChoiceLabel({ label, isRecommended }: { label: string; isRecommended: boolean }) {
  if (!isRecommended) {
    return (
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
    );
  }
  return (
    <Row gap="xs" style={styles.badge}>
      <Icon name="star" size={14} color="onAccent" />
      <AppText variant="label" color="onAccent">
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.accent,
  },
});
