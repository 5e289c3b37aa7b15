import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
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
  // In a narrow window, a label's second line takes the place of its icon.
  const isNarrow = useIsNarrowWindow();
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
          {!isNarrow && <Icon name={icon} />}
          <AppText variant="label" isCentered maxFontSizeMultiplier={1.2}>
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
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
  primary: { backgroundColor: colors.accent },
});
