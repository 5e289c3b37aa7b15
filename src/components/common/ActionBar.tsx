import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

export interface BarAction {
  icon: IconName;
  label: string;
  onPress(): void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

/** Two or three labelled actions of equal width, for a screen's footer. */
export function ActionBar({ actions }: { actions: BarAction[] }) {
  return (
    <Row style={styles.row}>
      {actions.map(({ icon, label, onPress, isPrimary, isDisabled }) => (
        <Touchable
          key={label}
          label={label}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.action, isPrimary && styles.primary]}
        >
          <Icon name={icon} />
          <AppText variant="label" isCentered maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
  primary: { backgroundColor: colors.accent },
});
