import range from 'lodash/range';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { artColors, foodColors } from '../../../theme/artColors';
import { Placed, Stroke, type Placement } from '../mascot/shapes';

const PETAL_ANGLES = range(0, 360, 72);

/** 40 units tall, with its origin under the trunk. */
function Tree({ color, ...placement }: Placement & { color: string }) {
  return (
    <Placed {...placement}>
      <Path d="M-2 -8H2V0H-2Z" fill={artColors.wood} />
      <Path d="M0 -40L8 -28H5L11 -18H7L14 -7H-14L-7 -18H-11L-5 -28H-8Z" fill={color} />
    </Placed>
  );
}

export const NATURE_PICTURES = {
  sea: (
    <>
      <Circle cx={31} cy={13} r={8} fill={artColors.gold} />
      <Stroke
        d="M4 26q5 -5 10 0t10 0t10 0t10 0M4 34q5 -5 10 0t10 0t10 0t10 0M14 42q5 5 10 0t10 0"
        color={foodColors.water}
        width={3.4}
      />
    </>
  ),
  flower: (
    <>
      {PETAL_ANGLES.map(angle => (
        <Placed key={angle} x={24} y={25} angle={angle}>
          <Ellipse cy={-11} rx={7.5} ry={9.5} fill={artColors.blush} />
        </Placed>
      ))}
      <Circle cx={24} cy={25} r={6} fill={artColors.flameMiddle} />
    </>
  ),
  forest: (
    <>
      <Tree x={34} y={43} scale={0.8} color={artColors.bottleGreen} />
      <Tree x={18} y={44} color={artColors.leaf} />
    </>
  ),
  campfire: (
    <>
      <Stroke d="M8 36L40 43" color={artColors.wood} width={5} />
      <Stroke d="M40 36L8 43" color={artColors.corkShade} width={5} />
      <Path
        d="M25 2C25 11 36 14 36 25C36 39 12 39 12 25Q12 18 17 13Q17 17 19 18Q18 8 25 2Z"
        fill={artColors.flame}
      />
      <Path
        d="M24 19C26 23 30 25 30 29C30 37 18 37 18 29C18 25 22 23 24 19Z"
        fill={artColors.flameCore}
      />
    </>
  ),
};
