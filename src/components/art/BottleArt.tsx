import { memo } from 'react';
import { Platform } from 'react-native';
import Svg, { G, Path, Text, TSpan, type ColumnMajorTransformMatrix } from 'react-native-svg';
import { artColors } from '../../theme/artColors';
import type { BottleDesign } from './bottleDesign';
import { BOTTLE_SHAPES, BOTTLE_VIEW_BOX, LABEL_CENTER_Y } from './bottleShapes';
import { layOutLabelText } from './labelText';

const SERIF_FONT = Platform.select({ ios: 'Georgia', default: 'serif' });
const SANS_SERIF_FONT = Platform.select({ ios: 'Avenir Next', default: 'sans-serif' });
/** Narrows the outline to the lit side of the glass. A string would be parsed in every render. */
const SHEEN_TRANSFORM: ColumnMajorTransformMatrix = [0.7, 0, 0, 1, -2, 0];

/** Fills its parent. It has no gradients, masks or filters, because grids draw many at once. */
export const BottleArt = memo(({ design }: { design: BottleDesign }) => {
  const { producer, glassColor, layout, palette } = design;
  const shape = BOTTLE_SHAPES[design.shape];
  const { fontSize, lines } = layOutLabelText(producer, layout.textBox);
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={BOTTLE_VIEW_BOX}
      preserveAspectRatio="xMidYMax meet"
    >
      <Path d={shape.outline} fill={glassColor} stroke={artColors.shadow} strokeOpacity={0.14} />
      <Path d={shape.capsule} fill={palette.trim} />
      <Path
        d={shape.outline}
        fill={artColors.highlight}
        fillOpacity={0.1}
        transform={SHEEN_TRANSFORM}
      />
      <Path d={shape.capsuleBand} fill="none" stroke={palette.paper} strokeOpacity={0.7} />
      <Path
        d={shape.reflection}
        fill="none"
        stroke={artColors.highlight}
        strokeOpacity={0.35}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <G transform={[shape.labelScale, 0, 0, shape.labelScale, 0, LABEL_CENTER_Y]}>
        <Path d={layout.paper} fill={palette.paper} />
        {layout.ornament ? <Path d={layout.ornament} fill={palette.trim} /> : null}
        {layout.rules ? (
          <Path d={layout.rules} fill="none" stroke={palette.trim} strokeWidth={0.8} />
        ) : null}
        <Text
          fontSize={fontSize}
          fontFamily={layout.isSerif ? SERIF_FONT : SANS_SERIF_FONT}
          fontStyle={layout.isItalic ? 'italic' : 'normal'}
          fontWeight="bold"
          textAnchor="middle"
          fill={palette.ink}
        >
          {/* Index keys let a recycled tile reuse its native text nodes. */}
          {lines.map(({ text, baselineY }, index) => (
            <TSpan key={index} x={0} y={baselineY}>
              {text}
            </TSpan>
          ))}
        </Text>
      </G>
    </Svg>
  );
});
