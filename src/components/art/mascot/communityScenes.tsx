import { Circle, Path, Rect } from 'react-native-svg';
import { artColors } from '../../../theme/artColors';
import { Mascot } from './Mascot';
import { Coin, Glass, Sparkle, Star, Stroke } from './shapes';

export function ChatScene() {
  return (
    <>
      <Mascot x={-30} expression="talking" faceX={2} leftHand={[-52, -68]} />
      <Stroke d="M-93 -76Q-92 -82 -86 -84" color={artColors.lilac} width={2} />
      <Path
        d="M36 -134H72Q88 -134 88 -118V-92Q88 -76 72 -76H36L14 -66L20 -88V-118Q20 -134 36 -134Z"
        fill={artColors.violet}
      />
      <Glass x={50} y={-83} scale={0.7} angle={6} type="white" />
      <Sparkle x={73} y={-118} scale={0.7} />
      <Path
        d="M44 -60H72Q86 -60 86 -46V-40L91 -27L74 -32H44Q30 -32 30 -46T44 -60Z"
        fill={artColors.paper}
      />
      <Stroke d="M46 -46h.1M58 -46h.1M70 -46h.1" color={artColors.violet} width={6} />
    </>
  );
}

export function ReviewsScene() {
  return (
    <>
      <Star x={-74} y={-62} angle={-24} scale={0.9} color={artColors.lilac} />
      <Star x={-58} y={-104} angle={-14} scale={1.2} />
      <Star x={76} y={-40} angle={20} scale={0.8} color={artColors.lilac} />
      <Mascot x={-10} expression="smiling" faceX={2} rightHand={[52, -52]}>
        <Stroke d="M49 -38L62 -96" color={artColors.paper} width={4} />
        <Star x={64} y={-104} angle={12} scale={2.5} />
      </Mascot>
    </>
  );
}

export function RewardsScene() {
  return (
    <>
      <Coin x={44} y={-48} angle={-12} />
      <Coin x={66} y={-52} angle={14} />
      <Rect x={26} y={-42} width={58} height={42} rx={5} fill={artColors.violet} />
      <Rect x={22} y={-47} width={66} height={13} rx={4} fill={artColors.lilac} />
      <Rect x={50} y={-47} width={10} height={47} fill={artColors.heart} />
      <Mascot x={-34} expression="delighted" leftHand={[-50, -66]} rightHand={[52, -72]}>
        <Coin x={60} y={-90} scale={1.6} angle={10} />
      </Mascot>
      <Sparkle x={70} y={-88} />
      <Sparkle x={54} y={-122} scale={0.7} color={artColors.lilac} />
    </>
  );
}

export function SignUpScene() {
  return (
    <>
      <Path d="M12 0V-86C12 -134 88 -134 88 -86V0Z" fill={artColors.wood} />
      <Path d="M19 0V-85C19 -124 81 -124 81 -85V0Z" fill={artColors.flameMiddle} />
      <Path d="M28 0V-82C28 -112 72 -112 72 -82V0Z" fill={artColors.flameCore} />
      <Path d="M82 0V-85Q82 -108 60 -118V8Z" fill={artColors.violet} />
      <Circle cx={66} cy={-50} r={3} fill={artColors.gold} />
      <Sparkle x={44} y={-76} color={artColors.flame} />
      <Mascot x={-40} expression="talking" leftHand={[-48, -68]} rightHand={[50, -42]} />
    </>
  );
}
