// How styles are usually rated, calibrated against the X-Wines ratings (CC0).
// `npm run bench -- --data PATH styleRatings` prints these values.

/** Stars for each factor of e in price. */
export const STARS_PER_LOG_PRICE = 0.39;

/** Stars above what the price predicts. A style also takes the offsets of its parent styles. */
// prettier-ignore
export const STYLE_RATING_OFFSETS: Partial<Record<string, number>> = {
  'aged-tawny-port': -0.04, 'albarino': 0.05, 'alvarinho': 0.04, 'argentine-malbec': 0.03,
  'australasian-sparkling': 0.05, 'australian-cabernet-sauvignon': 0.08,
  'australian-chardonnay': 0.07, 'australian-shiraz': 0.19, 'barbera': -0.05,
  'barossa-shiraz': 0.06, 'beaujolais': -0.05, 'bordeaux-style-blend': 0.05,
  'brazilian-sparkling': 0.1, 'cabernet-franc': 0.23, 'california-cabernet-sauvignon': 0.14,
  'california-chardonnay': -0.05, 'california-pinot-noir': 0.11, 'carmenere': -0.1,
  'catalan-red': 0.05, 'cava': -0.06, 'chablis': -0.06, 'chardonnay': 0.11, 'chenin-blanc': 0.09,
  'chianti': -0.07, 'chianti-classico': 0.09, 'chilean-cabernet-sauvignon': 0.09,
  'chilean-merlot': -0.07, 'chilean-sauvignon-blanc': -0.06, 'cote-de-beaune-white': 0.08,
  'cremant': -0.08, 'douro-red': 0.06, 'dry-german-riesling': -0.03, 'fortified-wine': 0.08,
  'french-red': 0.04, 'gamay': -0.04, 'german-riesling': 0.04, 'graves': -0.05, 'greek-white': -0.1,
  'gruner-veltliner': 0.05, 'icewine': -0.04, 'italian-rosato': 0.07, 'lebanese-red': 0.05,
  'malbec': -0.03, 'margaux': -0.11, 'marlborough-sauvignon-blanc': 0.09, 'mendoza-malbec': 0.06,
  'meursault': 0.08, 'napa-cabernet-sauvignon': 0.04, 'nebbiolo': -0.07,
  'new-world-dry-rose': -0.08, 'new-zealand-sauvignon-blanc': 0.09, 'noble-rot-wine': 0.04,
  'oregon-pinot-noir': 0.07, 'pauillac': 0.08, 'pessac-leognan': -0.06, 'petit-verdot': 0.18,
  'pinot-noir': -0.09, 'port': -0.03, 'portuguese-espumante': 0.03, 'portuguese-red': 0.05,
  'portuguese-rose': 0.05, 'portuguese-white': 0.07, 'primitivo': 0.09, 'priorat': 0.05,
  'prosecco': -0.1, 'puglia-red': 0.08, 'red-blend': 0.03, 'red-bordeaux': -0.05,
  'red-burgundy': -0.14, 'rheingau-riesling': -0.04, 'riesling': 0.07, 'riesling-kabinett': 0.04,
  'rioja-reserva': -0.06, 'rose': -0.05, 'ruby-port': -0.06, 'saint-emilion': 0.03,
  'sancerre': 0.03, 'sauvignon-blanc': 0.04, 'shiraz': 0.05, 'shiraz-cabernet': -0.04,
  'south-african-sauvignon-blanc': 0.08, 'spanish-red': 0.04, 'spanish-rosado': -0.05,
  'sparkling-moscato': 0.04, 'sparkling-rose': -0.06, 'super-tuscan': -0.1, 'sweet-sparkling': 0.04,
  'tannat': -0.17, 'tempranillo': 0.03, 'tuscan-red': -0.13, 'valpolicella': -0.05,
  'vinho-verde': 0.06, 'white-burgundy': -0.16, 'white-wine': -0.05, 'zinfandel': 0.07,
};
