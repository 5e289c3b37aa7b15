// How styles are usually rated, calibrated against the X-Wines ratings (CC0).
// `npm run bench -- --data PATH styleRatings` prints these values.

/** Stars for each factor of e in price. */
export const STARS_PER_LOG_PRICE = 0.41;

/** Stars above what the price predicts. A style also takes the offsets of its parent styles. */
// prettier-ignore
export const STYLE_RATING_OFFSETS: Partial<Record<string, number>> = {
  'aged-tawny-port': -0.04, 'albarino': 0.05, 'alvarinho': 0.04, 'australasian-sparkling': 0.05,
  'australian-cabernet-sauvignon': 0.06, 'australian-chardonnay': 0.07, 'australian-shiraz': 0.16,
  'austrian-red': -0.03, 'barbera': -0.05, 'barossa-shiraz': 0.05, 'beaujolais': -0.05,
  'brazilian-sparkling': 0.1, 'cabernet-franc': 0.27, 'california-cabernet-sauvignon': 0.09,
  'california-chardonnay': -0.04, 'california-pinot-noir': 0.11, 'california-red-blend': 0.04,
  'carmenere': -0.1, 'catalan-red': 0.04, 'cava': -0.06, 'chablis': -0.04, 'chardonnay': 0.1,
  'chenin-blanc': 0.09, 'chianti': -0.05, 'chianti-classico': 0.08,
  'chilean-cabernet-sauvignon': 0.06, 'chilean-merlot': -0.07, 'chilean-sauvignon-blanc': -0.05,
  'clare-and-eden-valley-riesling': 0.05, 'cote-de-beaune-white': 0.07, 'cotes-de-bordeaux': 0.14,
  'cremant': -0.08, 'douro-red': 0.06, 'fortified-wine': 0.03, 'french-red': 0.03, 'gamay': -0.04,
  'german-riesling': 0.05, 'graves': -0.05, 'greek-white': -0.1, 'gruner-veltliner': 0.05,
  'icewine': -0.05, 'italian-rosato': 0.07, 'lebanese-red': 0.05, 'margaux': -0.09,
  'marlborough-sauvignon-blanc': 0.09, 'mendoza-malbec': 0.08, 'meursault': 0.07, 'nebbiolo': -0.05,
  'new-world-dry-rose': -0.08, 'new-zealand-sauvignon-blanc': 0.09, 'off-dry-riesling': 0.07,
  'oregon-pinot-noir': 0.07, 'pauillac': 0.11, 'pessac-leognan': -0.06, 'petit-verdot': 0.18,
  'pinot-noir': -0.08, 'portuguese-espumante': 0.03, 'portuguese-red': 0.06,
  'portuguese-rose': 0.05, 'portuguese-white': 0.07, 'primitivo': 0.09, 'priorat': 0.04,
  'prosecco': -0.1, 'puglia-red': 0.08, 'red-bordeaux': -0.07, 'red-burgundy': -0.15,
  'red-wine': 0.03, 'rheingau-riesling': -0.04, 'riesling': 0.05, 'riesling-kabinett': 0.04,
  'rioja-reserva': -0.05, 'rose': -0.04, 'ruby-port': -0.05, 'saint-emilion': 0.04,
  'sauvignon-blanc': 0.04, 'sherry': 0.04, 'shiraz-cabernet': -0.06,
  'sonoma-cabernet-sauvignon': 0.05, 'south-african-sauvignon-blanc': 0.08, 'spanish-red': 0.04,
  'spanish-rosado': -0.05, 'sparkling-moscato': 0.05, 'sparkling-rose': -0.06,
  'spatburgunder': -0.03, 'stellenbosch-cabernet-sauvignon': 0.05, 'super-tuscan': -0.11,
  'sweet-red-dessert-wine': 0.06, 'sweet-sparkling': 0.05, 'syrah': 0.1, 'tannat': -0.17,
  'tempranillo': 0.05, 'tuscan-red': -0.14, 'valpolicella': -0.05, 'vinho-verde': 0.06,
  'white-burgundy': -0.16, 'white-wine': -0.04, 'zinfandel': 0.08,
};
