import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/scales';
import { Mascot } from './mascot/Mascot';

export function MascotAvatar({ size }: { size: number }) {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Svg width="100%" height="100%" viewBox="-59 -140 118 118">
        <Mascot expression="smiling" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    overflow: 'hidden',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.selectedChip,
  },
});
