import { Circle, Path, Rect } from 'react-native-svg';
import { artColors } from '../../../theme/artColors';
import { Mascot } from './Mascot';
import { Glass, Sparkle, Stroke } from './shapes';

export function OfflineScene() {
  return (
    <>
      <Path
        d="M40 -96A12 12 0 0 1 41 -120A18 18 0 0 1 75 -122A13 13 0 0 1 76 -96Z"
        fill={artColors.silverShade}
      />
      <Stroke d="M52 -119L64 -107M64 -119L52 -107" color={artColors.paper} width={3.5} />
      <Stroke d="M78 -11C96 -11 96 -1 84 0" color={artColors.lilac} width={3.5} />
      <Path d="M56 -22H68Q79 -22 79 -11T68 0H56Z" fill={artColors.silver} />
      <Stroke d="M57 -15H62M57 -7H62" color={artColors.woodShade} width={3} />
      <Mascot x={-30} expression="worried" faceX={3} rightHand={[48, -46]}>
        <Stroke d="M52 -47C34 -44 40 -24 50 -18S56 0 34 -1" color={artColors.lilac} width={3.5} />
        <Stroke d="M72 -52H82M72 -43H82" color={artColors.gold} width={3.5} />
        <Path d="M74 -59H63Q52 -59 52 -47.5T63 -36H74Z" fill={artColors.silver} />
      </Mascot>
    </>
  );
}

export function ErrorScene() {
  return (
    <>
      <Path d="M-2 0C-2 -6 16 -7 30 -6S62 -4 60 1S42 5 32 7S-2 7 -2 0Z" fill={artColors.redWine} />
      <Glass x={88} y={-13} angle={-88} />
      <Path d="M26 -9Q40 -10 56 -9Q48 0 26 -4Q20 -2 18 -4Q20 -9 26 -9Z" fill={artColors.redWine} />
      <Circle cx={14} cy={-19} r={2.8} fill={artColors.redWine} />
      <Circle cx={19} cy={-31} r={2} fill={artColors.redWine} />
      <Stroke d="M44 -46L41 -56M57 -45L60 -57M68 -39L76 -46" color={artColors.lilac} width={3} />
      <Mascot
        x={-36}
        angle={-5}
        expression="worried"
        faceX={2}
        isLit={false}
        leftHand={[-36, -66]}
        rightHand={[48, -52]}
      />
    </>
  );
}

export function SuccessScene() {
  return (
    <>
      <Mascot y={-8} angle={-4} expression="delighted" leftHand={[-50, -70]} rightHand={[52, -64]}>
        <Glass x={50} y={-53} angle={12} scale={0.85} type="sparkling" />
      </Mascot>
      <Stroke d="M-72 -108l5 6M74 -48l7 -3" color={artColors.heart} width={4} />
      <Stroke d="M-78 -52l7 2M34 -138l3 -6" color={artColors.leaf} width={4} />
      <Stroke d="M-58 -26l-5 5M58 -24l5 5" color={artColors.lilac} width={4} />
      <Sparkle x={-46} y={-128} />
      <Sparkle x={82} y={-118} scale={0.8} />
    </>
  );
}

export const SIGN_BOUNDS = { x: 24, y: -126, width: 54, height: 54 };

/** The mascot holds a blank sign, over which Illustration draws an icon. */
export function SignScene() {
  return (
    <>
      <Mascot x={-10} expression="smiling" faceX={2} rightHand={[61, -46]}>
        <Stroke d="M61 -72V-2" color={artColors.wood} width={5} />
      </Mascot>
      <Rect {...SIGN_BOUNDS} rx={14} fill={artColors.paper} />
      <Sparkle x={-72} y={-104} color={artColors.lilac} />
    </>
  );
}
