import type { WineType } from '@corklight/core/wine';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { artColors, bottleColors } from '../../theme/artColors';

const BOWL_PATH = 'M20 6H60C67 22 73 40 71 55C69 73 55 84 40 84C25 84 11 73 9 55C7 40 13 22 20 6Z';
const WINE_PATH =
  'M12.5 46C22 40 31 43 40 46C50 49 59 49 67.5 44C70 66 57 80 40 80C24 80 11 68 12.5 46Z';
const STEM_PATH = 'M35 83Q38 88 38 96V122Q38 129 24 133H56Q42 129 42 122V96Q42 88 45 83Z';

export function GlassArt({ height, type = 'red' }: { height: number; type?: WineType }) {
  return (
    <Svg aria-hidden width={(height * 80) / 140} height={height} viewBox="0 0 80 140">
      <Path d={STEM_PATH} fill={artColors.highlight} opacity={0.6} />
      <Ellipse cx={40} cy={134} rx={23} ry={3.5} fill={artColors.highlight} opacity={0.85} />
      <Path
        d={BOWL_PATH}
        fill={artColors.highlight}
        fillOpacity={0.16}
        stroke={artColors.highlight}
        strokeOpacity={0.7}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path d={WINE_PATH} fill={bottleColors[type].liquid} />
      <Path
        d="M23 16C19 27 16 38 17 54"
        fill="none"
        stroke={artColors.highlight}
        strokeOpacity={0.55}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
