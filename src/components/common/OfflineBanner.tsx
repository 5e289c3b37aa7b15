import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../stores/connectivity';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function OfflineBanner() {
  if (useIsOnline()) {
    return null;
  }
  return (
    <Row aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <AppText variant="caption" color="body">
        You’re offline
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    backgroundColor: colors.card,
  },
});
