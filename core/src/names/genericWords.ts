export function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Words that start an estate's name and are part of it: Clos Canon is not Château Canon. */
export const ESTATE_PREFIXES = createWordSet('chateau clos mas quinta herdade castello schloss');

/** Words that start a producer's name. */
export const WINERY_PREFIXES = new Set([
  ...ESTATE_PREFIXES,
  ...createWordSet(`
    domaine domaines maison cave caves cellier celliers vignoble vignobles
    bodega bodegas vina vinedos finca celler adega vinicola
    tenuta tenute cantina cantine fattoria podere poderi cascina azienda weingut
  `),
]);

/** Words that end a producer's name. */
export const WINERY_SUFFIXES = createWordSet(`
  winery wines vineyard vineyards estate estates cellar cellars vintners family fils freres figli
`);

/** Words that sources add to or omit from one producer's name. */
export const TRADE_WORDS = createWordSet(`
  agricola azienda bodega bodegas cantina cantine cellar cellars co company domaine domaines estate
  estates familia famille family fattoria fils inc ltd maison marchesi pere tenuta tenute vina
  vineyard vineyards vinhos vinicola vintners weingut wine winery wines wineworks
`);

/** Articles, prepositions and conjunctions, which a title keeps in lowercase. */
export const FUNCTION_WORDS = createWordSet(`
  a al and at au aux by d da dal das de degli dei del dell della delle dello der des di do dos du e el em
  en et from i il in l la las le les lo los o of on par por sous sur the und von with y
`);

/** Legal and packaging text that any bottle may carry. */
export const BOILERPLATE_WORDS = createWordSet(`
  appellation origine controlee protegee indication geographique mis mise bouteille bouteilles
  produit propriete proprietaire recoltant vigneron vignerons viticulteur negociant eleveur eleve
  recolte millesime vin vins contient sulfites biologique agriculture bio medaille concours
  denominazione controllata garantita protetta indicazione geografica tipica imbottigliato prodotto
  vino vini vendemmia agricola societa denominacion origen calificada embotellado producto cosecha
  vinos denominacao origem controlada indicacao engarrafado produto produzido vinho vinhos regional
  safra qualitatswein pradikatswein gutsabfullung erzeugerabfullung wein product produce produced
  bottled bottle contains sulphites imported wine organic vegan alcohol alc vol abv ml cl magnum
  glass nv aoc aop ac doc docg doca dop igp igt ava vqa vdp qba dac ltd inc co cie sa sarl scea earl
`);

const GENERIC_WORDS = new Set([
  ...WINERY_PREFIXES,
  ...WINERY_SUFFIXES,
  ...TRADE_WORDS,
  ...FUNCTION_WORDS,
  ...BOILERPLATE_WORDS,
  'cuvee',
]);

export function listGenericWords(): string[] {
  return [...GENERIC_WORDS];
}

/** True if the normalized `token` does not help to tell one wine from another. */
export function isGenericWord(token: string): boolean {
  return GENERIC_WORDS.has(token) || /^[a-z]$/.test(token);
}
