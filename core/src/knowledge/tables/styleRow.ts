import type { WineType } from '../../wine';
import type { WineColor } from '../inferWineType';
import type { KeepingYears } from './keepingYears';
import type { ListCell } from './rows';
import type { SERVING_ADVICE } from './servingAdvice';

/** A wine matches a rule if it meets every condition. A list cell needs one of its canonical names. */
export interface StyleRuleCell {
  /** Outranks the grape, unless none of the stated grapes is usual in the region. */
  regions?: ListCell;
  /** Regions that the grape outranks: a Merlot from the Pays d’Oc is a Merlot. */
  areas?: ListCell;
  countries?: ListCell;
  /**
   * The main grape. A synonym matches only a wine that is labelled with it.
   * With a trailing `?`, a wine that states no grape matches too.
   */
  grapes?: ListCell;
  /** Another grape of a blend. */
  blendedWith?: ListCell;
  isBlend?: true;
  /** Names from `STYLE_TERM_ROWS`. */
  terms?: ListCell;
  /** Normalized phrases of the wine's name. */
  words?: ListCell;
  color?: WineColor;
  /** `offDry` and `mediumSweet` are lower bounds. */
  sweetness?: 'dry' | 'offDry' | 'mediumSweet';
  /** Outranks every rule of a lower priority, as winemaking outranks origin for an orange wine. */
  priority?: number;
  /** Applies only if no other rule matches. */
  isFallback?: true;
}

interface StyleRowFields {
  /** Stored in wine documents and links, so it never changes. */
  id: string;
  name: string;
  /** Omitted for a name in plain English. */
  pronunciation?: string;
  priceUsd: number;
  years: KeepingYears;
  /** The ids of the styles to try next. */
  next: ListCell;
  /** The first names of the first rule describe the typical wine, which gives the taste and flavors. */
  rules: StyleRuleCell[];
  description: string;
  /** The first sentence of each lists dishes, which food fit reads as the style's affinities. */
  pairings: [beginner: string, intermediate: string, expert: string];
  warning?: string;
}

type ServingKey = keyof typeof SERVING_ADVICE;

/** A row with a `parent` inherits its type and, by default, its serving advice. */
export type StyleRow = StyleRowFields &
  ({ type: WineType; serving: ServingKey } | { parent: string; serving?: ServingKey });
