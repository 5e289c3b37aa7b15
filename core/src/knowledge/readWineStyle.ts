import meanBy from 'lodash/meanBy';
import { createTaste, type Taste } from '../taste';
import type { WineType } from '../wine';
import { identifyWine, type WineDescription } from './identifyWine';
import { parseTasteCell, type TasteCell } from './tables/rows';

export interface WineStyleInput extends WineDescription {
  abv?: number | null;
  sugarGramsPerLitre?: number | null;
  knownTaste?: Partial<Taste>;
}

export interface WineStyle {
  type: WineType | null;
  taste: Taste;
  flavours: string[];
  /** 0–1; 0 when nothing was recognized. */
  confidence: number;
  /** Only grapes that are given, named or near-certain from the appellation. */
  grapes: string[];
  /** Empty when unknown. */
  region: string;
  /** Empty when unknown. */
  country: string;
}

const TYPE_TASTES: Record<WineType, TasteCell> = {
  red: [1.2, 3.2, 3.2, 3.6],
  white: [1.4, 3.6, 1, 2.4],
  rose: [1.4, 3.5, 1.1, 2],
  sparkling: [1.7, 4, 1, 2.1],
  dessert: [4.6, 3.5, 1, 4.1],
  fortified: [4.2, 2.8, 2, 4.5],
};

export function readWineStyle(wine: WineStyleInput): WineStyle {
  const { type, grapes, regionStyle, region, country } = identifyWine(wine);
  const typeTaste = parseTasteCell(TYPE_TASTES[type ?? 'red']);
  const blend = grapes.length > 0 ? grapes : (regionStyle?.certainGrapes ?? []);
  return {
    type,
    taste: createTaste(
      axis =>
        wine.knownTaste?.[axis] ??
        regionStyle?.taste?.[axis] ??
        (blend.length > 0 ? meanBy(blend, grape => grape.taste[axis]) : typeTaste[axis]),
    ),
    flavours: blend[0]?.flavours ?? [],
    confidence: (type ? 0.2 : 0) + (blend.length > 0 ? 0.4 : 0) + (region ? 0.2 : 0),
    grapes: wine.grapes?.length ? wine.grapes : blend.map(grape => grape.name),
    region: wine.region || (region?.name ?? ''),
    country: country?.name ?? wine.country ?? '',
  };
}
