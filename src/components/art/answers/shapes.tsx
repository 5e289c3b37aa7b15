import range from 'lodash/range';
import { Circle } from 'react-native-svg';
import { artColors } from '../../../theme/artColors';
import { Placed, Stroke, type Placement } from '../mascot/shapes';

const CITRUS_SEGMENT_ANGLES = range(0, 180, 60);

export function Steam() {
  return <Stroke d="M19 11q-2-2 0-4t0-4M27 11q-2-2 0-4t0-4" color={artColors.silver} width={1.8} />;
}

/** A ring and a slash, drawn over the thing that an answer refuses. */
export function ProhibitionSign() {
  return (
    <>
      <Circle cx={24} cy={24} r={20} fill="none" stroke={artColors.heart} strokeWidth={3} />
      <Stroke d="M10 10L38 38" color={artColors.heart} width={3} />
    </>
  );
}

/** 20 units wide, with its origin at the center. */
export function CitrusSlice({ color, ...placement }: Placement & { color: string }) {
  return (
    <Placed {...placement}>
      <Circle r={10} fill={color} />
      <Circle r={7.8} fill={color} stroke={artColors.flameCore} strokeWidth={1.4} />
      {CITRUS_SEGMENT_ANGLES.map(angle => (
        <Placed key={angle} angle={angle}>
          <Stroke d="M-7.5 0H7.5" color={artColors.flameCore} width={1} />
        </Placed>
      ))}
    </Placed>
  );
}
