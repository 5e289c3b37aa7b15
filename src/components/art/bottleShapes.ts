import type { TextBox } from './labelText';

/** Bottles are centered on x = 0 and cropped below the label, which leaves the label large. */
export const BOTTLE_VIEW_BOX = '-40 -6 80 156';

interface BottleShape {
  outline: string;
  capsule: string;
  capsuleBand: string;
  /** The line of reflected light along the left shoulder. */
  reflection: string;
  /** The size of the label relative to that of a Bordeaux bottle. */
  labelScale: number;
}

export const BOTTLE_SHAPES = {
  bordeaux: {
    outline:
      'M-8.5 6H8.5L9.5 45Q10 52 15 55C25 61 31 69 31 84V150H-31V84C-31 69 -25 61 -15 55Q-10 52 -9.5 45Z',
    capsule: 'M-10 6Q-10 4 -8 4H8Q10 4 10 6V11L9 12L9.6 38H-9.6L-9 12L-10 11Z',
    capsuleBand: 'M-9.5 34H9.5',
    reflection: 'M-14 61Q-23 67 -25 77',
    labelScale: 1,
  },
  burgundy: {
    outline: 'M-8.5 8H8.5V30C8.5 62 33 66 33 96V150H-33V96C-33 66 -8.5 62 -8.5 30Z',
    capsule: 'M-10 7Q-10 5 -8 5H8Q10 5 10 7V12L9 13V33H-9V13L-10 12Z',
    capsuleBand: 'M-9 29H9',
    reflection: 'M-8 52Q-12 62 -22 76',
    labelScale: 1.03,
  },
  flute: {
    outline: 'M-7.5 5H7.5V22C7.5 54 27 66 27 98V150H-27V98C-27 66 -7.5 54 -7.5 22Z',
    capsule: 'M-8.5 5Q-8.5 3 -6.5 3H6.5Q8.5 3 8.5 5V30H-8.5Z',
    capsuleBand: 'M-8.5 8H8.5M-8.5 11H8.5',
    reflection: 'M-6 43Q-9 56 -18 76',
    labelScale: 0.86,
  },
  sparkling: {
    outline: 'M-10 20H10V30C10 58 35 62 35 96V150H-35V96C-35 62 -10 58 -10 30Z',
    capsule:
      'M-12 12Q-12 4 0 4T12 12Q12 17 10 19L11 23V30Q11 44 17 53L0 66L-17 53Q-11 44 -11 30V23L-10 19Q-12 17 -12 12Z',
    capsuleBand: 'M-10.5 21H10.5M-14.5 49L0 60L14.5 49',
    reflection: 'M-17 63Q-23 70 -27 79',
    labelScale: 1.06,
  },
  port: {
    outline:
      'M-9 20H9C9 34 15 44 10 57C10 63 34 58 34 76L32 150H-32L-34 76C-34 58 -10 63 -10 57C-15 44 -9 34 -9 20Z',
    capsule: 'M-12 15Q-12 13 -10 13H10Q12 13 12 15V21H10L11.3 37H-11.3L-10 21H-12Z',
    capsuleBand: 'M-10 21.5H10',
    reflection: 'M-16 66Q-28 67 -29 76',
    labelScale: 1.03,
  },
  provence: {
    outline:
      'M-8 10H8V38C8 56 34 58 34 88C34 112 29 126 30 150H-30C-29 126 -34 112 -34 88C-34 58 -8 56 -8 38Z',
    capsule: 'M-9 10Q-9 8 -7 8H7Q9 8 9 10V28H-9Z',
    capsuleBand: 'M-9 24H9',
    reflection: 'M-11 56Q-24 66 -27 77',
    labelScale: 0.96,
  },
  halfBottle: {
    outline: 'M-8 24H8V56C8 66 27 62 27 81V150H-27V81C-27 62 -8 66 -8 56Z',
    capsule: 'M-9 24Q-9 22 -7 22H7Q9 22 9 24V47H-9Z',
    capsuleBand: 'M-9 28H9M-9 43H9',
    reflection: 'M-13 69Q-21 72 -22 81',
    labelScale: 0.86,
  },
} satisfies Record<string, BottleShape>;
export type BottleShapeName = keyof typeof BOTTLE_SHAPES;

export const LABEL_CENTER_Y = 115;

interface LabelLayout {
  paper: string;
  /** Drawn in the trim color, one filled and one stroked. */
  ornament?: string;
  rules?: string;
  textBox: TextBox;
  isSerif: boolean;
  isItalic?: boolean;
}

/** Coordinates are relative to the label's center. */
export const LABEL_LAYOUTS: readonly [LabelLayout, ...LabelLayout[]] = [
  // A framed rectangle.
  {
    paper: 'M-29 -28H29V28H-29Z',
    rules: 'M-26.5 -25.5H26.5V25.5H-26.5Z',
    ornament: 'M0 16L3 19L0 22L-3 19Z',
    textBox: { centerY: -3, width: 49, height: 34 },
    isSerif: true,
  },
  // An estate house.
  {
    paper: 'M-29 -29H29V29H-29Z',
    ornament:
      'M-14 -11V-20L-11 -25L-8 -20V-18H-4L0 -23L4 -18H8V-20L11 -25L14 -20V-11H2V-15H-2V-11Z',
    rules: 'M-21 -11H21M-9 25H9',
    textBox: { centerY: 7, width: 53, height: 30 },
    isSerif: true,
  },
  // Hills and a sun.
  {
    paper: 'M-31 -27H31V29H-31Z',
    ornament: 'M-31 19Q-17 9 -2 19T31 18V29H-31ZM12 15a3.5 3.5 0 1 1 7 0a3.5 3.5 0 1 1 -7 0Z',
    textBox: { centerY: -8, width: 55, height: 32 },
    isSerif: false,
  },
  // An arch with grapes.
  {
    paper: 'M-29 29V-13C-29 -39 29 -39 29 -13V29Z',
    ornament:
      'M-7.5 -23a2.4 2.4 0 1 1 0 .1ZM-2.4 -23a2.4 2.4 0 1 1 0 .1ZM2.7 -23a2.4 2.4 0 1 1 0 .1ZM-5 -18.6a2.4 2.4 0 1 1 0 .1ZM.2 -18.6a2.4 2.4 0 1 1 0 .1ZM-2.4 -14.2a2.4 2.4 0 1 1 0 .1Z',
    rules: 'M-12 25H12',
    textBox: { centerY: 6, width: 53, height: 31 },
    isSerif: true,
    isItalic: true,
  },
  // A slanted sash.
  {
    paper: 'M-31 -19L31 -29V19L-31 29Z',
    ornament: 'M-31 25L31 15V20L-31 30Z',
    textBox: { centerY: -2, width: 55, height: 31 },
    isSerif: false,
    isItalic: true,
  },
  // A shield with a crown.
  {
    paper: 'M-29 -24Q-12 -24 0 -31Q12 -24 29 -24V13Q29 26 0 32Q-29 26 -29 13Z',
    ornament: 'M-6 -15L-8 -22L-3 -19L0 -24L3 -19L8 -22L6 -15Z',
    rules: 'M-12 23L0 26L12 23',
    textBox: { centerY: 3, width: 53, height: 31 },
    isSerif: true,
  },
  // A band between two stripes.
  {
    paper: 'M-31 -25H31V25H-31Z',
    ornament: 'M-31 -26H31V-20H-31ZM-31 23H31V26H-31Z',
    textBox: { centerY: 1, width: 55, height: 36 },
    isSerif: false,
  },
];
