import { useId, type ReactNode } from 'react';
import { Circle, Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';
import { artColors } from '../../../theme/artColors';
import { Face, type Expression } from './Face';
import { Placed, Stroke, type Placement } from './shapes';

type Point = readonly [x: number, y: number];

const SHOULDER_X = 28;
const SHOULDER_Y = -44;

function Flame() {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={artColors.flameMiddle} stopOpacity={0.55} />
          <Stop offset={0.5} stopColor={artColors.flame} stopOpacity={0.16} />
          <Stop offset={1} stopColor={artColors.flame} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cy={-109} r={42} fill={`url(#${gradientId})`} />
      <Path
        d="M3 -136C2 -123 16 -118 16 -106C16 -97 9 -92 0 -92S-16 -97 -16 -106C-16 -119 -5 -125 3 -136Z"
        fill={artColors.flame}
      />
      <Path
        d="M1 -124C2 -116 11 -112 11 -104C11 -97 6 -93 0 -93S-11 -97 -11 -104C-11 -112 -4 -116 1 -124Z"
        fill={artColors.flameMiddle}
      />
      <Path
        d="M0 -112C2 -107 6 -105 6 -100A6 6 0 0 1 -6 -100C-6 -105 -2 -107 0 -112Z"
        fill={artColors.flameCore}
      />
    </>
  );
}

function Smoke() {
  return (
    <>
      <Circle cx={1} cy={-96} r={3} fill={artColors.flame} />
      <Stroke
        d="M0 -104C-8 -111 10 -114 3 -122S-1 -131 6 -134"
        color={artColors.silverShade}
        width={3}
      />
    </>
  );
}

function Body() {
  return (
    <>
      <Stroke d="M-11 -14V-3H-17M11 -14V-3H17" color={artColors.corkShade} width={6.5} />
      <Path d="M-32 -81H32L30 -22C30 -13 16 -10 0 -10S-30 -13 -30 -22Z" fill={artColors.cork} />
      <Path
        d="M-30.2 -28C-22 -29 -20 -21 -10 -21S6 -19 14 -22S24 -28 30.2 -28L30 -22C30 -13 16 -10 0 -10S-30 -13 -30 -22Z"
        fill={artColors.redWine}
      />
      <Path
        d="M24 -81H32L30 -22C30 -16 24 -13 16 -11.3C23 -20 24 -50 24 -81Z"
        fill={artColors.ink}
        opacity={0.14}
      />
      <Stroke
        d="M-26 -69l4 1.5M-15 -68h.5M20 -68l4 -1.5M-26 -58h.5M-25 -37l3 1.5M21 -36l3 -1.5M27 -57h.1M-18 -30h.5M6 -68h1"
        color={artColors.corkShade}
        width={1.6}
      />
      <Ellipse cy={-81} rx={32} ry={8.5} fill={artColors.corkTop} />
      <Stroke d="M0 -81Q-1 -89 1 -96" width={3} />
      <Path
        d="M0 -31L-10 -36Q-12 -31 -10 -26ZM0 -31L10 -36Q12 -31 10 -26Z"
        fill={artColors.violet}
        stroke={artColors.violet}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cy={-31} r={2.8} fill={artColors.lilac} />
    </>
  );
}

function Arm({ shoulderX, hand: [x, y] }: { shoulderX: number; hand: Point }) {
  const elbowX = shoulderX + (x - shoulderX) * 0.85;
  return (
    <Stroke
      d={`M${shoulderX} ${SHOULDER_Y}Q${elbowX} ${SHOULDER_Y + 3} ${x} ${y}`}
      color={artColors.corkShade}
      width={6}
    />
  );
}

function Hand({ center: [x, y] }: { center: Point }) {
  return <Circle cx={x} cy={y} r={5.2} fill={artColors.cork} />;
}

interface MascotProps extends Placement {
  expression: Expression;
  /** Left and right are the viewer's. */
  leftHand?: Point;
  rightHand?: Point;
  /** Shifts the face toward what it looks at. */
  faceX?: number;
  isLit?: boolean;
  /** What it holds, drawn between its body and its hands. */
  children?: ReactNode;
}

/** The cork candle of the app icon. It is 136 units tall, with its origin between its feet. */
export function Mascot({
  expression,
  leftHand = [-40, -27],
  rightHand = [40, -27],
  faceX = 0,
  isLit = true,
  children,
  ...placement
}: MascotProps) {
  return (
    <Placed {...placement}>
      {isLit ? <Flame /> : <Smoke />}
      <Arm shoulderX={-SHOULDER_X} hand={leftHand} />
      <Arm shoulderX={SHOULDER_X} hand={rightHand} />
      <Body />
      <Face expression={expression} x={faceX} y={-56} />
      {children}
      <Hand center={leftHand} />
      <Hand center={rightHand} />
    </Placed>
  );
}
