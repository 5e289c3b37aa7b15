import { Circle, Ellipse, Path } from 'react-native-svg';
import { artColors } from '../../../theme/artColors';
import { Placed, Stroke, type Placement } from './shapes';

export function Eye(placement: Placement) {
  return (
    <Placed {...placement}>
      <Ellipse rx={4} ry={5.2} fill={artColors.ink} />
      <Circle cx={1.3} cy={-2} r={1.6} fill={artColors.highlight} />
    </Placed>
  );
}

const OPEN_EYES = (
  <>
    <Eye x={-11} />
    <Eye x={11} />
  </>
);

const OPEN_MOUTH = (
  <>
    <Path d="M-6.5 7Q0 8.5 6.5 7C6.5 17.5 -6.5 17.5 -6.5 7Z" fill={artColors.ink} />
    <Path d="M-3.6 13.4Q0 10 3.6 13.4Q0 16 -3.6 13.4Z" fill={artColors.blush} />
  </>
);

const EXPRESSIONS = {
  smiling: (
    <>
      {OPEN_EYES}
      <Stroke d="M-5.5 8.5Q0 14 5.5 8.5" />
    </>
  ),
  talking: (
    <>
      {OPEN_EYES}
      {OPEN_MOUTH}
    </>
  ),
  delighted: (
    <>
      <Stroke d="M-15.5 1.5Q-11 -5 -6.5 1.5M6.5 1.5Q11 -5 15.5 1.5" />
      {OPEN_MOUTH}
    </>
  ),
  content: <Stroke d="M-15.5 -1Q-11 4 -6.5 -1M6.5 -1Q11 4 15.5 -1M-5 9Q0 13.5 5 9" />,
  winking: (
    <>
      <Eye x={11} />
      <Stroke d="M-15.5 1Q-11 -4 -6.5 1" />
      {OPEN_MOUTH}
    </>
  ),
  curious: (
    <>
      {OPEN_EYES}
      <Stroke d="M-15 -9Q-11 -12 -7 -10" width={1.8} />
      <Ellipse cx={-1} cy={11.5} rx={2.6} ry={3} fill={artColors.ink} />
    </>
  ),
  worried: (
    <>
      {OPEN_EYES}
      <Stroke d="M-16 -7.5L-8 -11M16 -7.5L8 -11" width={1.8} />
      <Stroke d="M-5 12.5Q0 8 5 12.5" />
    </>
  ),
};
export type Expression = keyof typeof EXPRESSIONS;

/** Its origin is between the eyes. */
export function Face({ expression, ...placement }: Placement & { expression: Expression }) {
  return (
    <Placed {...placement}>
      <Ellipse cx={-19} cy={8} rx={5} ry={3.2} fill={artColors.blush} opacity={0.6} />
      <Ellipse cx={19} cy={8} rx={5} ry={3.2} fill={artColors.blush} opacity={0.6} />
      {EXPRESSIONS[expression]}
    </Placed>
  );
}
