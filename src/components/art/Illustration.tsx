import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Ellipse } from 'react-native-svg';
import { artColors } from '../../theme/artColors';
import { Icon, type IconName } from '../common/Icon';
import { SCENE_BOUNDS, SCENES, type SceneName } from './mascot/scenes';
import { SIGN_BOUNDS, SignScene } from './mascot/statusScenes';

const { x, y, width, height } = SCENE_BOUNDS;
/** Keeps the text and button below the picture in view on a short phone. */
const WIDTH_PER_WINDOW_HEIGHT = 0.25;
/** In scene units. */
const SIGN_ICON_SIZE = 30;

/** A subject with no scene of its own gives an icon, which the mascot shows on a sign. */
export type IllustrationProps =
  { scene: SceneName; icon?: never } | { icon: IconName; scene?: never };

/** A picture of the mascot. It shrinks to its parent's width, and to make room for large text. */
export function Illustration({ scene, icon }: IllustrationProps) {
  const Scene = scene ? SCENES[scene] : SignScene;
  const window = useWindowDimensions();
  const canvasWidth = (window.height * WIDTH_PER_WINDOW_HEIGHT) / Math.max(1, window.fontScale);
  return (
    <View aria-hidden style={[styles.canvas, { width: canvasWidth }]}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        <Circle cy={-72} r={80} fill={artColors.violet} opacity={0.2} />
        <Ellipse rx={94} ry={9} fill={artColors.lilac} opacity={0.14} />
        <Scene />
      </Svg>
      {icon && (
        <View style={styles.sign}>
          <Icon name={icon} size={(SIGN_ICON_SIZE * canvasWidth) / width} color="accent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { maxWidth: '100%', aspectRatio: width / height },
  sign: {
    position: 'absolute',
    left: `${(100 * (SIGN_BOUNDS.x - x)) / width}%`,
    top: `${(100 * (SIGN_BOUNDS.y - y)) / height}%`,
    width: `${(100 * SIGN_BOUNDS.width) / width}%`,
    height: `${(100 * SIGN_BOUNDS.height) / height}%`,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
