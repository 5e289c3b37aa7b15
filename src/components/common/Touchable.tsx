import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/scales';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** The accessible name. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a required label, a 48-point target and pressed feedback. */
export function Touchable({
  label,
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
});
