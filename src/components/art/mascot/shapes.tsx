import type { WineType } from '@corklight/core/wine';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { artColors, liquidColors } from '../../../theme/artColors';

export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** Clockwise, in degrees. */
  angle?: number;
}

type ColoredShapeProps = Placement & { color?: string };

export function Placed({
  x = 0,
  y = 0,
  scale = 1,
  angle = 0,
  children,
}: Placement & { children: ReactNode }) {
  return <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>{children}</G>;
}

interface StrokeProps {
  d: string;
  color?: string;
  width?: number;
  opacity?: number;
}

export function Stroke({ d, color = artColors.ink, width = 2.4, opacity }: StrokeProps) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function Sparkle({ color = artColors.gold, ...placement }: ColoredShapeProps) {
  return (
    <Placed {...placement}>
      <Path d="M0 -7Q1 -1 7 0Q1 1 0 7Q-1 1 -7 0Q-1 -1 0 -7Z" fill={color} />
    </Placed>
  );
}

export function Star({ color = artColors.gold, ...placement }: ColoredShapeProps) {
  return (
    <Placed {...placement}>
      <Path
        d="M0 -10L3 -3.8L9.5 -3L4.8 1.7L5.9 8.3L0 5.2L-5.9 8.3L-4.8 1.7L-9.5 -3L-3 -3.8Z"
        fill={color}
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Placed>
  );
}

export function Heart({ color = artColors.heart, ...placement }: ColoredShapeProps) {
  return (
    <Placed {...placement}>
      <Path
        d="M0 10C-5 6 -11 2 -11 -3.5C-11 -10 -3 -12 0 -6C3 -12 11 -10 11 -3.5C11 2 5 6 0 10Z"
        fill={color}
      />
      <Stroke d="M-8 -3.5Q-8 -6.5 -5 -6.7" color={artColors.highlight} width={1.2} opacity={0.6} />
    </Placed>
  );
}

export function Coin(placement: Placement) {
  return (
    <Placed {...placement}>
      <Circle r={12} fill={artColors.gold} />
      <Circle r={9} fill={artColors.goldShade} />
      <Sparkle color={artColors.flameCore} />
    </Placed>
  );
}

/** 62 units tall, with its origin under the foot. */
export function Glass({ type, ...placement }: Placement & { type?: WineType }) {
  return (
    <Placed {...placement}>
      <Path
        d="M-11 -62H11C14 -54 17 -47 16 -40C15 -31 8 -26 0 -26S-15 -31 -16 -40C-17 -47 -14 -54 -11 -62Z"
        fill={artColors.highlight}
        fillOpacity={0.14}
        stroke={artColors.silver}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
      {type && (
        <Path
          d="M-13.6 -45Q-7 -49 0 -45.5T13.7 -45C14.5 -34 8 -28.5 0 -28.5S-14.5 -34 -13.6 -45Z"
          fill={liquidColors[type]}
        />
      )}
      <Stroke d="M0 -25V-2M-11 -1Q0 -4 11 -1Z" color={artColors.silver} />
      <Stroke d="M-8.5 -56Q-11 -50 -11 -44" color={artColors.highlight} width={1.8} opacity={0.6} />
    </Placed>
  );
}

/** 96 units tall, with its origin under the base. */
export function Bottle(placement: Placement) {
  return (
    <Placed {...placement}>
      <Path
        d="M-5 -94H5V-72C5 -65 15 -65 15 -54V-4Q15 0 11 0H-11Q-15 0 -15 -4V-54C-15 -65 -5 -65 -5 -72Z"
        fill={artColors.bottleGreen}
      />
      <Path d="M-6 -94Q-6 -96 -4 -96H4Q6 -96 6 -94V-78H-6Z" fill={artColors.redWine} />
      <Path d="M-15 -44H15V-13H-15Z" fill={artColors.paper} />
      <Circle cy={-32} r={5} fill={artColors.redWine} />
      <Stroke d="M-7 -21H7" color={artColors.paperShade} />
      <Stroke d="M-6 -61Q-10 -58 -10 -51" color={artColors.highlight} opacity={0.4} />
    </Placed>
  );
}

const GRAPE_CENTERS = [
  [-9, -22],
  [0, -23],
  [9, -22],
  [-4.5, -14],
  [4.5, -14],
  [0, -6],
];

export function Grapes(placement: Placement) {
  return (
    <Placed {...placement}>
      <Path d="M1 -28Q3 -40 16 -36Q13 -26 1 -28Z" fill={artColors.leaf} />
      <Stroke d="M0 -26Q0 -33 -4 -36" color={artColors.corkShade} />
      {GRAPE_CENTERS.map(([x, y]) => (
        <Circle
          key={`${x},${y}`}
          cx={x}
          cy={y}
          r={5.4}
          fill={artColors.lilac}
          stroke={artColors.violet}
        />
      ))}
    </Placed>
  );
}
