import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/scales';
import { Icon, type IconName } from '../common/Icon';
import { GlassArt } from './GlassArt';

/** A wine glass with a badge that shows the subject of an empty, error or offline state. */
export function Illustration({ icon }: { icon: IconName }) {
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width={200} height={170}>
        <Circle cx={100} cy={85} r={76} fill={colors.selectedChip} />
        <Circle cx={20} cy={122} r={6} fill={colors.accent} />
        <Circle cx={184} cy={52} r={4} fill={colors.accentGraphic} />
        <Path d="M30 18Q31 29 42 30Q31 31 30 42Q29 31 18 30Q29 29 30 18Z" fill={colors.star} />
      </Svg>
      <View style={styles.glass}>
        <GlassArt height={116} />
      </View>
      <View style={styles.badge}>
        <Icon name={icon} size={28} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: 200, height: 170 },
  glass: { position: 'absolute', left: 58, top: 26, transform: [{ rotate: '-8deg' }] },
  badge: {
    position: 'absolute',
    right: 16,
    bottom: 12,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: colors.page,
    backgroundColor: colors.accent,
  },
});
