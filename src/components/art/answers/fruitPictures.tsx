import { Circle, Path } from 'react-native-svg';
import { artColors, foodColors } from '../../../theme/artColors';
import { Placed, Stroke, type Placement } from '../mascot/shapes';
import { CitrusSlice, ProhibitionSign } from './shapes';

/** Its origin is where it joins the fruit. */
function Leaf(placement: Placement) {
  return (
    <Placed {...placement}>
      <Path d="M0 0Q2 -10 13 -8Q11 1 0 0Z" fill={artColors.leaf} />
    </Placed>
  );
}

function Highlight({ d }: { d: string }) {
  return <Stroke d={d} color={artColors.highlight} opacity={0.55} />;
}

function Lemon() {
  return (
    <>
      <Path
        d="M7 34C3 20 18 6 33 10Q40 7 41 15C45 29 30 42 15 39Q8 42 7 34Z"
        fill={foodColors.lemon}
      />
      <Highlight d="M13 25Q15 18 22 16" />
    </>
  );
}

export const FRUIT_PICTURES = {
  apple: (
    <>
      <Path
        d="M24 15C14 9 6 16 7 27S17 47 24 42C31 47 40 38 41 27S34 9 24 15Z"
        fill={foodColors.lime}
      />
      <Stroke d="M24 17Q24 9 20 6" color={artColors.corkShade} />
      <Leaf x={24} y={11} scale={0.9} />
      <Highlight d="M12 27Q12 21 16 19" />
    </>
  ),
  peach: (
    <>
      <Path
        d="M24 14C12 8 4 19 7 30S20 43 24 45C28 43 38 41 41 30S36 8 24 14Z"
        fill={foodColors.peach}
      />
      <Path d="M24 14C32 22 31 36 24 45C28 43 38 41 41 30S36 8 24 14Z" fill={artColors.blush} />
      <Leaf x={24} y={13} />
      <Highlight d="M12 27Q11 21 16 19" />
    </>
  ),
  strawberry: (
    <>
      <Path
        d="M24 12C12 9 6 16 9 26S20 45 24 45S36 36 39 26S36 9 24 12Z"
        fill={foodColors.tomato}
      />
      <Path
        d="M23 3H26V8L35 7L32 12L36 17L28 16L24 21L20 16L12 17L16 12L13 7L22 8Z"
        fill={artColors.leaf}
      />
      <Stroke
        d="M15 22v1M24 25v1M33 22v1M18 30v1M30 30v1M24 36v1"
        color={artColors.flameCore}
        width={1.8}
      />
    </>
  ),
  plums: (
    <>
      <Circle cx={29} cy={25} r={14} fill={foodColors.plum} />
      <Leaf x={28} y={12} />
      <Highlight d="M34 17Q38 20 38 24" />
      <Circle cx={12} cy={33} r={8} fill={foodColors.blueberry} />
      <Circle cx={25} cy={39} r={6.5} fill={foodColors.blueberry} />
      <Stroke d="M9 29l3 3M12 29l-3 3M25 36l3 3M28 36l-3 3" color={artColors.ink} width={1.3} />
    </>
  ),
  mango: (
    <>
      <Path
        d="M29 10C42 11 45 27 35 37S6 45 7 36C8 31 13 30 14 23S20 9 29 10Z"
        fill={artColors.flameMiddle}
      />
      <Path d="M29 10C39 11 43 20 40 29C30 31 19 25 16 16Q20 9 29 10Z" fill={artColors.flame} />
      <Leaf x={29} y={11} angle={-125} />
      <Highlight d="M32 16Q36 18 36 22" />
    </>
  ),
  limes: (
    <>
      <CitrusSlice x={31} y={17} scale={1.3} color={foodColors.lemon} />
      <CitrusSlice x={19} y={29} scale={1.5} color={foodColors.lime} />
    </>
  ),
  lemon: <Lemon />,
  noLemon: (
    <>
      <Placed x={6.7} y={6.5} scale={0.72}>
        <Lemon />
      </Placed>
      <ProhibitionSign />
    </>
  ),
};
