import type { QuizPicture } from '@corklight/core/quiz/pictures';
import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { DRINK_PICTURES } from './drinkPictures';
import { FOOD_PICTURES } from './foodPictures';
import { FRUIT_PICTURES } from './fruitPictures';
import { NATURE_PICTURES } from './naturePictures';

/** Every picture is drawn in a square of this many units, and shown at one point a unit. */
const SIZE = 48;

const PICTURES: Record<QuizPicture, ReactElement> = {
  ...DRINK_PICTURES,
  ...FOOD_PICTURES,
  ...FRUIT_PICTURES,
  ...NATURE_PICTURES,
};

export function AnswerArt({ picture }: { picture: QuizPicture }) {
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox={`0 0 ${SIZE} ${SIZE}`}>
      {PICTURES[picture]}
    </Svg>
  );
}
