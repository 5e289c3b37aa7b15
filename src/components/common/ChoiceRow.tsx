import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/scales';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps {
  label: string;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceIcon({ role, isChecked }: Pick<ChoiceRowProps, 'role' | 'isChecked'>) {
  return (
    <Icon
      name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
      size={24}
      color={isChecked ? 'accentText' : 'hint'}
    />
  );
}

export function ChoiceRow({ label, role, isChecked, onPress }: ChoiceRowProps) {
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <ChoiceIcon role={role} isChecked={isChecked} />
      <AppText color={isChecked ? 'heading' : 'body'}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
