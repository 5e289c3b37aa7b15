import type { Taste } from '../taste';
import type { WineType } from '../wine';
import type { WineIdentity } from './identifyWine';
import { SERVING_STYLES, type ServingStyle } from './tables/servingStyles';
import { TASTE_THRESHOLDS } from './tasteThresholds';

const { sweetness: SWEETNESS, acidity: ACIDITY, tannin: TANNIN, body: BODY } = TASTE_THRESHOLDS;

function chooseRedStyle({ sweetness, acidity, tannin, body }: Taste): ServingStyle {
  if (sweetness >= SWEETNESS.offDry) {
    return SERVING_STYLES.sweetishRed;
  }
  if (body >= BODY.fullRed) {
    // A red whose body far exceeds its tannin tastes ripe, not firm.
    return tannin >= TANNIN.firm && body - tannin < 1
      ? SERVING_STYLES.firmRed
      : SERVING_STYLES.ripeRed;
  }
  if (body < BODY.mediumRed && tannin < TANNIN.firm) {
    return SERVING_STYLES.lightRed;
  }
  if (acidity >= ACIDITY.high && tannin < TANNIN.powerful) {
    return SERVING_STYLES.freshRed;
  }
  return tannin >= TANNIN.firm ? SERVING_STYLES.firmRed : SERVING_STYLES.softRed;
}

function chooseDryWhiteStyle({ acidity, body }: Taste): ServingStyle {
  if (body >= BODY.fullWhite) {
    return SERVING_STYLES.richWhite;
  }
  return acidity >= ACIDITY.high ? SERVING_STYLES.crispWhite : SERVING_STYLES.softWhite;
}

export function chooseServingStyle({ styleType, color }: WineIdentity, taste: Taste): ServingStyle {
  const isMediumSweet = taste.sweetness >= SWEETNESS.mediumSweet;
  if (styleType === 'red') {
    return chooseRedStyle(taste);
  }
  if (styleType === 'fortified') {
    const isPale = color === 'white' && taste.body < BODY.fullRed;
    const sweetStyle = isPale ? SERVING_STYLES.richSweet : SERVING_STYLES.darkSweet;
    return isMediumSweet ? sweetStyle : SERVING_STYLES.dryFortified;
  }
  if (taste.sweetness >= SWEETNESS.sweet && taste.body >= BODY.fullWhite) {
    return color === 'red' ? SERVING_STYLES.darkSweet : SERVING_STYLES.richSweet;
  }
  if (taste.sweetness >= SWEETNESS.sweet || (styleType === 'sparkling' && isMediumSweet)) {
    return SERVING_STYLES.lightSweet;
  }
  if (styleType === 'sparkling') {
    return color === 'red' ? SERVING_STYLES.redSparkling : SERVING_STYLES.drySparkling;
  }
  if (taste.sweetness >= SWEETNESS.offDry) {
    return SERVING_STYLES.sweetishWhite;
  }
  return color === 'rose' ? SERVING_STYLES.dryRose : chooseDryWhiteStyle(taste);
}

/** Returns the type whose regional dishes suit the wine, or null if its sweetness rules them out. */
export function getPairingType(
  { styleType, color }: WineIdentity,
  { sweetness }: Taste,
): WineType | null {
  const isMediumSweet = sweetness >= SWEETNESS.mediumSweet;
  if (styleType === 'fortified') {
    return isMediumSweet ? 'fortified' : null;
  }
  if (sweetness >= SWEETNESS.sweet) {
    return color === 'white' ? 'dessert' : null;
  }
  return isMediumSweet || styleType === 'dessert' ? null : styleType;
}
