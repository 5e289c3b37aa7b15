import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { artColors, foodColors } from '../../../theme/artColors';
import { Heart, Placed, Stroke } from '../mascot/shapes';
import { CitrusSlice, ProhibitionSign, Steam } from './shapes';

function Cup({ drinkColor }: { drinkColor: string }) {
  return (
    <>
      <Ellipse cx={23} cy={41} rx={18} ry={3} fill={artColors.paperShade} />
      <Stroke d="M37 24h2a4.5 4.5 0 0 1 0 9h-6" color={artColors.paperShade} width={3} />
      <Path d="M8 21C8 12 38 12 38 21C38 34 32 41 23 41S8 34 8 21Z" fill={artColors.paper} />
      <Ellipse cx={23} cy={21} rx={12.5} ry={4.8} fill={drinkColor} />
    </>
  );
}

function TeaMug({ drinkColor }: { drinkColor: string }) {
  return (
    <>
      <Steam />
      <Path d="M10 20H35V36Q35 43 28 43H17Q10 43 10 36Z" fill={drinkColor} />
      <Stroke
        d="M10 15H35V36Q35 43 28 43H17Q10 43 10 36ZM35 21h2a6 6 0 0 1 0 13h-2"
        color={artColors.silver}
        width={2}
      />
      <Stroke d="M20 15V28" color={artColors.paper} width={1} />
      <Rect x={16} y={27} width={8} height={9} rx={1.5} fill={artColors.leaf} />
    </>
  );
}

function Tumbler({ drinkColor }: { drinkColor: string }) {
  return (
    <>
      <Path d="M12.6 17H35.4L33 44H15Z" fill={drinkColor} />
      <Stroke d="M12 11H36L33 44H15Z" color={artColors.silver} width={2} />
    </>
  );
}

export const DRINK_PICTURES = {
  espresso: (
    <>
      <Steam />
      <Cup drinkColor={artColors.ink} />
    </>
  ),
  milkCoffee: (
    <>
      <Steam />
      <Cup drinkColor={artColors.corkShade} />
      <Heart x={23} y={21} scale={0.34} color={artColors.paper} />
    </>
  ),
  mocha: (
    <>
      <Stroke d="M28 13L34 3" color={artColors.heart} width={2.6} />
      <Path
        d="M13 20Q10 13 17 12Q17 6 24 4Q24 8 28 9Q31 10 31 12Q38 13 35 20Z"
        fill={artColors.paper}
      />
      <Stroke d="M17 16Q24 17 30 13" color={foodColors.caramel} width={1.6} />
      <Path d="M12 20H36L33 43Q33 45 31 45H17Q15 45 15 43Z" fill={artColors.cork} />
      <Path d="M13.7 33H34.3L33 43Q33 45 31 45H17Q15 45 15 43Z" fill={artColors.wood} />
    </>
  ),
  noCoffee: (
    <>
      <Placed x={7.5} y={4.5} scale={0.68}>
        <Cup drinkColor={artColors.ink} />
      </Placed>
      <ProhibitionSign />
    </>
  ),
  sparklingWater: (
    <>
      <Tumbler drinkColor={foodColors.water} />
      <Stroke d="M19 23h.1M28 27h.1M22 33h.1M27 39h.1" color={artColors.highlight} width={3.6} />
      <Stroke d="M19 6h.1M25 3h.1M30 6.5h.1" color={foodColors.water} width={3} />
    </>
  ),
  lemonade: (
    <>
      <Tumbler drinkColor={artColors.corkTop} />
      <Stroke d="M24 38L18 6L11 4" color={artColors.leaf} />
      <CitrusSlice x={35} y={13} scale={0.9} color={foodColors.lemon} />
    </>
  ),
  icedTea: (
    <>
      <Tumbler drinkColor={foodColors.caramel} />
      <Stroke d="M27 24L32 4" color={artColors.paper} />
      <Path d="M16 22l7-2 2 7-7 2ZM23 31l7 1-1 7-7-1Z" fill={artColors.highlight} opacity={0.65} />
    </>
  ),
  juice: (
    <>
      <Stroke d="M28 14V6L36 3" color={artColors.paper} />
      <Rect x={12} y={13} width={24} height={32} rx={3} fill={artColors.flame} />
      <Path d="M12 19V16Q12 13 15 13H33Q36 13 36 16V19Z" fill={artColors.leaf} />
      <CitrusSlice x={24} y={32} color={artColors.flame} />
    </>
  ),
  soda: (
    <>
      <Rect x={15} y={4} width={18} height={41} rx={3} fill={artColors.silver} />
      <Rect x={12} y={8} width={24} height={34} rx={4} fill={foodColors.tomato} />
      <Circle cx={24} cy={25} r={8} fill={artColors.paper} />
      <Stroke d="M21 27h.1M24 21.5h.1M27.5 26.5h.1" color={foodColors.tomato} width={3.4} />
    </>
  ),
  strongTea: <TeaMug drinkColor={foodColors.chocolate} />,
  paleTea: <TeaMug drinkColor={artColors.corkTop} />,
  milkJug: (
    <>
      <Stroke d="M32 14h3a6 6 0 0 1 1 14" color={artColors.paperShade} width={3} />
      <Path
        d="M7 7H32C30 18 37 24 37 34Q37 43 29 43H18Q10 43 10 34C10 24 18 17 7 7Z"
        fill={artColors.paper}
      />
      <Path d="M11.3 27H35.8L37 33H10Z" fill={foodColors.water} />
    </>
  ),
};
