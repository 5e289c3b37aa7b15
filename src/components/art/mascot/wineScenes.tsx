import { Circle, Path, Rect } from 'react-native-svg';
import { artColors } from '../../../theme/artColors';
import { Eye } from './Face';
import { Mascot } from './Mascot';
import { Bottle, Glass, Grapes, Heart, Placed, Sparkle, Star, Stroke } from './shapes';

const RACK_SLOTS = [-74, -47, -20].flatMap(y => [43, 70].map(x => ({ x, y })));

export function CellarScene() {
  return (
    <>
      <Rect x={26} y={-91} width={61} height={88} rx={7} fill={artColors.wood} />
      <Stroke d="M34 -4V-1M79 -4V-1" color={artColors.wood} width={6} />
      <Stroke d="M25 -91H88" color={artColors.corkShade} width={6} />
      {RACK_SLOTS.map(({ x, y }) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={10.5} fill={artColors.woodShade} />
      ))}
      <Sparkle x={43} y={-74} scale={0.8} />
      <Grapes x={76} y={-100} angle={-70} scale={0.8} />
      <Mascot x={-24} expression="smiling" faceX={3} leftHand={[-42, -46]} rightHand={[46, -62]}>
        <Bottle x={-50} y={-20} angle={-8} scale={0.8} />
      </Mascot>
    </>
  );
}

export function JournalScene() {
  return (
    <>
      <Placed x={54} y={-2} angle={5}>
        <Rect x={-33} y={-88} width={68} height={88} rx={7} fill={artColors.violet} />
        <Rect x={-29} y={-84} width={59} height={79} rx={4} fill={artColors.paper} />
        <Stroke
          d="M-18 -91V-80M-6 -91V-80M6 -91V-80M18 -91V-80"
          color={artColors.goldShade}
          width={3.5}
        />
        <Stroke d="M-10 -52H21M-19 -39H21M-19 -26H0" color={artColors.paperShade} />
        <Stroke d="M-4 -65q3 -7 6 -1t6 -1t6 0t6 0" color={artColors.redWine} />
        <Stroke d="M22 -24A9 9 0 1 0 24 -17" color={artColors.redWine} opacity={0.45} />
      </Placed>
      <Mascot x={-44} expression="content" faceX={3} rightHand={[53, -46]}>
        <Placed x={53} y={-46} angle={14}>
          <Path d="M-6 -44H6V24H-6Z" fill={artColors.gold} />
          <Path d="M2 -44H6V24H2Z" fill={artColors.goldShade} />
          <Path d="M-6 -44V-51Q-6 -56 0 -56T6 -51V-44Z" fill={artColors.heart} />
          <Path d="M-6 -46H6V-41H-6Z" fill={artColors.silver} />
          <Path d="M-6 24H6L0 40Z" fill={artColors.corkTop} />
          <Path d="M-2.3 34H2.3L0 41Z" fill={artColors.redWine} />
        </Placed>
      </Mascot>
      <Sparkle x={66} y={-114} />
    </>
  );
}

export function FavoritesScene() {
  return (
    <>
      <Mascot
        x={-22}
        y={-5}
        angle={-5}
        expression="delighted"
        leftHand={[-46, -36]}
        rightHand={[48, -56]}
      >
        <Stroke d="M70 -82Q66 -64 48 -56Q42 -44 52 -36" color={artColors.silver} width={1.4} />
        <Heart x={76} y={-108} scale={2.9} angle={12} />
      </Mascot>
      <Heart x={-74} y={-104} scale={0.8} angle={-18} />
      <Heart x={66} y={-42} scale={0.7} angle={16} color={artColors.lilac} />
    </>
  );
}

export function SearchScene() {
  return (
    <>
      <Mascot x={-26} angle={6} expression="curious" faceX={-1} rightHand={[48, -32]}>
        <Stroke d="M34 -46L55 -25" color={artColors.lilac} width={7} />
        <Circle
          cx={21}
          cy={-60}
          r={18}
          fill={artColors.corkTop}
          stroke={artColors.silver}
          strokeWidth={5}
        />
        <Eye x={21} y={-58} scale={2} />
        <Stroke d="M9 -63Q10 -70 16 -72" color={artColors.highlight} />
      </Mascot>
      <Circle cx={22} cy={-4} r={4} fill={artColors.lilac} />
      <Circle cx={42} cy={-4} r={4} fill={artColors.lilac} />
      <Grapes x={58} y={-2} angle={28} scale={1.15} />
      <Stroke
        d="M42 -104C42 -119 64 -118 63 -105C62 -97 52 -98 51 -88M50 -78v.1"
        color={artColors.lilac}
        width={5}
      />
    </>
  );
}

export function ScansScene() {
  return (
    <>
      <Bottle x={58} y={-8} />
      <Stroke
        d="M28 -98V-108Q28 -114 34 -114H42M74 -114H82Q88 -114 88 -108V-98M88 -16V-6Q88 0 82 0H74M42 0H34Q28 0 28 -6V-16"
        color={artColors.lilac}
        width={3.5}
      />
      <Mascot x={-46} expression="winking" faceX={3} rightHand={[47, -42]}>
        <Placed x={52} y={-60} angle={8}>
          <Rect x={-12} y={-21} width={24} height={42} rx={5} fill={artColors.silver} />
          <Rect x={-9.5} y={-18} width={19} height={35} rx={3} fill={artColors.violet} />
          <Bottle y={13} scale={0.28} />
        </Placed>
      </Mascot>
      <Sparkle x={25} y={-86} />
    </>
  );
}

export function ListsScene() {
  return (
    <>
      <Placed x={46} y={-2} angle={4}>
        <Rect x={-38} y={-118} width={76} height={118} rx={7} fill={artColors.redWine} />
        <Rect x={-33} y={-113} width={66} height={108} rx={4} fill={artColors.paper} />
        <Grapes y={-82} scale={0.68} />
        <Rect x={-28} y={-59} width={56} height={16} rx={8} fill={artColors.gold} />
        <Stroke
          d="M-22 -69H6M17 -69H22M-22 -33H8M17 -33H22M-22 -19H0M17 -19H22"
          color={artColors.paperShade}
          width={3.5}
        />
        <Stroke d="M-20 -51H4M16 -51H21" width={3.5} />
        <Star x={36} y={-60} angle={12} />
      </Placed>
      <Mascot x={-46} expression="talking" faceX={3} rightHand={[57, -54]} />
    </>
  );
}

export function QuizScene() {
  return (
    <>
      <Mascot expression="winking" leftHand={[-55, -52]} rightHand={[55, -58]}>
        <Glass x={-53} y={-39} angle={-10} type="white" />
        <Glass x={53} y={-45} angle={10} type="red" />
      </Mascot>
      <Sparkle x={-42} y={-122} scale={0.8} color={artColors.lilac} />
      <Sparkle x={80} y={-124} />
    </>
  );
}

export function DinnerScene() {
  return (
    <Mascot x={-14} expression="content" leftHand={[-53, -46]} rightHand={[66, -55]}>
      <Glass x={-51} y={-34} angle={-8} scale={0.9} type="red" />
      <Placed x={70} y={-62}>
        <Circle cy={-33} r={4} fill={artColors.gold} />
        <Path d="M-28 -2C-28 -40 28 -40 28 -2Z" fill={artColors.silver} />
        <Stroke d="M-20 -10Q-17 -21 -7 -24" color={artColors.highlight} width={3} />
        <Stroke d="M-32 0H32" color={artColors.silverShade} width={4.5} />
        <Stroke
          d="M-15 -40q-5 -6 0 -11t0 -11M15 -40q-5 -6 0 -11t0 -11M0 -46q-5 -6 0 -11t0 -11"
          color={artColors.silver}
          opacity={0.5}
        />
      </Placed>
    </Mascot>
  );
}
