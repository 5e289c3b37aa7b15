import { orderBy, startCase } from 'lodash';
import type { DecodedLine } from '../matching/decodeLine';
import type { LabelReading } from '../services/labelRecognition';
import { findAbv, findVintage } from './bottleDetails';
import { isLegible, type LabelLine } from './labelLayout';

export type DecodedLabelLine = LabelLine & DecodedLine;

export function createLabelReading(passes: DecodedLabelLine[][]): LabelReading {
  const lines = orderBy(
    passes[0].filter(line => line.isOnBottle),
    'height',
    'desc',
  );
  const texts = lines.map(line => line.text);
  const [wineryName = '', name = ''] = lines
    .filter(isLegible)
    .map(line => startCase(line.text.toLowerCase()));
  return {
    text: texts.join('\n'),
    wineryName,
    name,
    ...findVintage(texts, new Date().getUTCFullYear()),
    abv: findAbv(texts),
  };
}
