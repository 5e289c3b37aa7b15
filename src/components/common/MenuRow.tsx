import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { AppText } from './AppText';
import { ChoiceIcon } from './ChoiceRow';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface MenuRowProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  detail?: string;
  isDestructive?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
}

export function MenuRow({ label, onPress, icon, detail, isDestructive, isChecked }: MenuRowProps) {
  const isCheckbox = isChecked !== undefined;
  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      onPress={onPress}
    >
      <Row gap="md" style={styles.row}>
        {icon && <Icon name={icon} size={22} color={isDestructive ? 'errorText' : 'body'} />}
        <Column isFlexible>
          <AppText color={isDestructive ? 'errorText' : 'heading'}>{label}</AppText>
          {detail ? <AppText variant="small">{detail}</AppText> : null}
        </Column>
        {isCheckbox ? (
          <ChoiceIcon role="checkbox" isChecked={isChecked} />
        ) : (
          <Icon name="chevron-forward" size={18} color="hint" />
        )}
      </Row>
    </Touchable>
  );
}

/** A card around a group of MenuRows. */
export function MenuGroup({ children }: { children: ReactNode }) {
  return (
    <View style={[surfaceStyles.card, styles.group]}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  group: { paddingHorizontal: spacing.lg, overflow: 'hidden' },
  // Clips the border of the last row.
  rows: { marginBottom: -1 },
});
