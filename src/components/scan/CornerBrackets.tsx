import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme/colors';

const BRACKET_SIZE = 40;
const BRACKET_PATH = 'M4 36V22A18 18 0 0 1 22 4H36';
const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Marks the corners of its parent. The dark outline keeps them visible on a white label. */
export function CornerBrackets() {
  return CORNER_POSITIONS.map((position, index) => (
    <View
      key={index}
      aria-hidden
      style={[styles.bracket, position, { transform: [{ rotate: `${90 * index}deg` }] }]}
    >
      <Svg width={BRACKET_SIZE} height={BRACKET_SIZE} fill="none">
        <Path d={BRACKET_PATH} stroke={colors.scrim} strokeWidth={6.5} strokeLinecap="round" />
        <Path d={BRACKET_PATH} stroke={colors.heading} strokeWidth={4} strokeLinecap="round" />
      </Svg>
    </View>
  ));
}

const styles = StyleSheet.create({
  bracket: { position: 'absolute', pointerEvents: 'none' },
});
