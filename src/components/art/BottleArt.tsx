import { Platform } from 'react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import { artColors, bottleColors } from '../../theme/artColors';
import { BOTTLE_SHAPES, designBottle, type DrawableWine } from './bottleDesign';

const SERIF_FONT = Platform.select({ ios: 'Georgia', default: 'serif' });

export function BottleArt({ wine, height }: { wine: DrawableWine; height: number }) {
  const { shape, palette, hasCrest, monogram } = designBottle(wine);
  const { outline, foil, bodyWidth } = BOTTLE_SHAPES[shape];
  const bodyLeft = 50 - bodyWidth / 2;
  return (
    <Svg aria-hidden width={height / 3} height={height} viewBox="0 0 100 300">
      <Path
        d={outline}
        fill={bottleColors[wine.type].glass}
        stroke={artColors.highlight}
        strokeOpacity={0.22}
        strokeWidth={1.5}
      />
      <Path d={foil} fill={shape === 'champagne' ? artColors.gold : palette.foil} />
      <Rect x={bodyLeft} y={174} width={bodyWidth} height={92} fill={palette.paper} />
      {hasCrest ? (
        <Circle cx={50} cy={208} r={23} fill="none" stroke={palette.ink} strokeWidth={1.5} />
      ) : (
        <Rect x={bodyLeft} y={174} width={bodyWidth} height={9} fill={palette.foil} />
      )}
      <Text
        x={50}
        y={219}
        fontSize={31}
        fontFamily={SERIF_FONT}
        fontWeight="bold"
        textAnchor="middle"
        fill={palette.ink}
      >
        {monogram}
      </Text>
      <Path
        d="M30 243H70M39 253H61"
        stroke={palette.ink}
        strokeOpacity={0.6}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Rect
        x={bodyLeft + 6}
        y={152}
        width={5}
        height={134}
        rx={2.5}
        fill={artColors.highlight}
        opacity={0.22}
      />
      <Rect
        x={bodyLeft + bodyWidth - 9}
        y={168}
        width={9}
        height={122}
        rx={4}
        fill={artColors.shadow}
        opacity={0.14}
      />
    </Svg>
  );
}
