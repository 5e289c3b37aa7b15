import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { artColors, foodColors } from '../../../theme/artColors';
import { Placed, Stroke } from '../mascot/shapes';
import { CitrusSlice, Steam } from './shapes';

function Bowl({ color }: { color: string }) {
  return <Path d="M5 25H43Q42 37 32 41V43H16V41Q6 37 5 25Z" fill={color} />;
}

export const FOOD_PICTURES = {
  chocolate: (
    <Placed x={24} y={24} angle={18}>
      <Rect x={-11} y={-19} width={22} height={36} rx={2} fill={foodColors.chocolate} />
      <Stroke d="M0 -18V2M-10 -11H10M-10 -3H10" width={1.4} />
      <Path d="M-12 1L12 6V19H-12Z" fill={artColors.redWine} />
      <Path d="M-13 -1L13 3V8L-13 4Z" fill={artColors.gold} />
    </Placed>
  ),
  sorbet: (
    <>
      <CitrusSlice x={35} y={16} scale={0.9} color={foodColors.lemon} />
      <Circle cx={21} cy={21} r={12} fill={artColors.flameCore} />
      <Bowl color={foodColors.water} />
    </>
  ),
  iceCream: (
    <>
      <Path d="M14 23H34L24 46Z" fill={artColors.cork} />
      <Stroke
        d="M18 28L27 37M25 26L30 31M30 28L21 37M23 26L18 31"
        color={artColors.corkShade}
        width={1.2}
      />
      <Path
        d="M13 18C9 -1 39 -1 35 18C40 23 33 28 29 24Q24 29 19 24C15 28 8 23 13 18Z"
        fill={artColors.paper}
      />
    </>
  ),
  pudding: (
    <>
      <Ellipse cx={24} cy={37} rx={22} ry={6} fill={artColors.silver} />
      <Path d="M14 14H34L39 35C36 41 12 41 9 35Z" fill={artColors.flameMiddle} />
      <Path
        d="M14 13C16 8 32 8 34 13L36 21Q32 24 30 21C30 30 23 30 23 22Q18 26 12 21Z"
        fill={foodColors.caramel}
      />
    </>
  ),
  cheese: (
    <>
      <Path d="M4 24L29 8Q40 10 44 19Z" fill={artColors.corkTop} />
      <Path d="M4 24L44 19V36L4 41Z" fill={artColors.gold} />
      <Stroke d="M13 32h.1M36 27h.1" color={artColors.goldShade} width={7} />
      <Stroke d="M23 27h.1M27 34h.1" color={artColors.goldShade} width={4} />
    </>
  ),
  yogurt: (
    <>
      <Stroke d="M29 22L39 7" color={artColors.silverShade} width={3.4} />
      <Path d="M8 26Q10 19 17 18Q21 17 22 12Q26 18 31 19Q38 20 40 26Z" fill={artColors.paper} />
      <Bowl color={artColors.lilac} />
    </>
  ),
  honey: (
    <>
      <Rect x={9} y={12} width={30} height={32} rx={9} fill={artColors.flame} />
      <Rect x={12} y={5} width={24} height={8} rx={2.5} fill={artColors.wood} />
      <Rect x={9} y={21} width={30} height={15} fill={artColors.paper} />
      <Path d="M24 23L29 26V31L24 34L19 31V26Z" fill={artColors.gold} />
    </>
  ),
  grill: (
    <>
      <Path
        d="M13 22Q9 15 16 9Q16 14 19 14Q19 6 26 2Q25 10 30 13Q33 12 33 9Q39 16 35 22Z"
        fill={artColors.flame}
      />
      <Path d="M19 22Q18 17 24 12Q30 18 29 22Z" fill={artColors.flameMiddle} />
      <Stroke d="M18 34L13 45M30 34L35 45" color={artColors.silverShade} />
      <Path d="M7 22H41C40 41 8 41 7 22Z" fill={foodColors.tomato} />
      <Stroke d="M5 22H43" color={artColors.silver} />
    </>
  ),
  mushroom: (
    <>
      <Path d="M19 24H29L32 39C32 46 16 46 16 39Z" fill={artColors.paper} />
      <Path d="M4 24C6 0 42 0 44 24C44 30 4 30 4 24Z" fill={artColors.corkShade} />
      <Stroke d="M14 19h.1M24 13h.1M33 20h.1" color={artColors.corkTop} width={5} />
    </>
  ),
  fish: (
    <>
      <Path d="M32 24L45 14Q42 24 45 34ZM16 15Q22 6 29 10L28 18Z" fill={foodColors.blueberry} />
      <Path d="M3 24C11 10 28 10 37 24C28 38 11 38 3 24Z" fill={foodColors.water} />
      <Stroke d="M17 19Q20 24 17 29M24 21Q26 24 24 27" color={artColors.highlight} width={1.6} />
      <Circle cx={11} cy={22} r={1.8} fill={artColors.ink} />
    </>
  ),
  curry: (
    <>
      <Steam />
      <Path d="M8 26C8 12 28 12 28 26Z" fill={artColors.paper} />
      <Path d="M19 26C22 15 39 16 41 26Z" fill={artColors.flame} />
      <Stroke d="M28 21l2 1M34 22l1 -1" color={artColors.bottleGreen} width={2} />
      <Bowl color={artColors.leaf} />
    </>
  ),
  fries: (
    <>
      <Stroke d="M19 28L18 7M29 28L30 8" color={artColors.goldShade} width={4.5} />
      <Stroke d="M16 28L12 12M24 28V5M32 28L36 13" color={artColors.flameMiddle} width={4.5} />
      <Path d="M9 20Q24 32 39 20L35 44H13Z" fill={foodColors.tomato} />
    </>
  ),
  bread: (
    <>
      <Steam />
      <Path d="M3 34C3 9 45 9 45 34Q45 41 38 41H10Q3 41 3 34Z" fill={artColors.goldShade} />
      <Stroke
        d="M16 21Q13 24 13 29M26 19Q23 23 23 28M35 22Q33 25 33 29"
        color={artColors.corkTop}
        width={3}
      />
    </>
  ),
};
