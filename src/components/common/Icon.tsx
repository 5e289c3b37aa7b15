import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ComponentProps } from 'react';
import { colors, type ColorRole } from '../../theme/colors';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the enclosing control or text carries the accessible label. */
export function Icon({ name, size = 20, color = 'heading' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
