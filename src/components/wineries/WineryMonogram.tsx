import { StyleSheet, View } from 'react-native';
import { labelPalettes } from '../../theme/artColors';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/scales';
import { AppText } from '../common/AppText';

const MAX_INITIAL_COUNT = 2;
const TEXT_VARIANTS = { small: 'heading', large: 'display' } as const;

interface WineryMonogramProps {
  name: string;
  size: keyof typeof TEXT_VARIANTS;
}

/** The first letters of the capitalized words: "MR" for "Marqués de Riscal". */
function getInitials(name: string): string {
  const initials = name.match(/(?<=^|[\s-])\p{Lu}/gu) ?? [name.charAt(0)];
  return initials.slice(0, MAX_INITIAL_COUNT).join('');
}

export function WineryMonogram({ name, size }: WineryMonogramProps) {
  const { paper, ink } = labelPalettes[name.length % labelPalettes.length];
  return (
    <View aria-hidden style={[styles.circle, styles[size], { backgroundColor: paper }]}>
      <AppText variant={TEXT_VARIANTS[size]} allowFontScaling={false} style={{ color: ink }}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  small: { width: 48, height: 48 },
  large: { width: 80, height: 80 },
});
