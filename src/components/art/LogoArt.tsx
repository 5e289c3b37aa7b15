import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { artColors } from '../../theme/artColors';

/** The Corklight mark: a cork that burns like a candle. */
export function LogoArt({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={28} r={27} fill={artColors.flame} opacity={0.1} />
      <Circle cx={50} cy={28} r={19} fill={artColors.flame} opacity={0.14} />
      <Path
        d="M51 6C52 16 62 21 62 31A12 12 0 0 1 38 31C38 22 47 17 51 6Z"
        fill={artColors.flame}
      />
      <Path
        d="M50 23C52 28 56 30 56 35A6 6 0 0 1 44 35C44 30 48 28 50 23Z"
        fill={artColors.flameCore}
      />
      <Rect x={34} y={48} width={32} height={48} rx={6} fill={artColors.cork} />
      <Path d="M34 84Q42 80 50 84T66 84V90Q66 96 60 96H40Q34 96 34 90Z" fill={artColors.redWine} />
      <Ellipse cx={43} cy={58} rx={2.6} ry={1.4} fill={artColors.corkSpeck} />
      <Ellipse cx={57} cy={65} rx={3} ry={1.4} fill={artColors.corkSpeck} />
      <Ellipse cx={46} cy={73} rx={2.2} ry={1.3} fill={artColors.corkSpeck} />
    </Svg>
  );
}
