import { StyleSheet } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  color?: ColorRole;
  size?: number;
}

export function IconButton({ icon, color, size = 24, style, ...touchableProps }: IconButtonProps) {
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <Icon name={icon} size={size} color={touchableProps.disabled ? 'fieldBorder' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
