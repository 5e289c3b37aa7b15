import { findKey } from 'lodash';

/** Legal wording that only one country's labels carry. */
const LEGAL_WORDING_PATTERNS = {
  France: /\b(controlee|protegee|mise? en bouteilles?|vin de pays|recoltants?|scea|earl|gaec)\b/,
  Italy: /\b(denominazione|controllata|indicazione|imbottigliato|docg|igt)\b/,
  Portugal: /\b(origem controlada|vinho regional|lda)\b/,
  Spain: /\b(calificada|vino de la tierra|vino de pago|denominacio|embotellat)\b/,
  Austria: /\b(dac|ried|osterreichischer)\b/,
  Germany: /\b(gutsabfullung|deutscher|vdp|a ?p ?nr)\b/,
  Brazil: /\b(safra|vinho (\w+ ){0,2}fino|industria brasileira|cnpj|(tinto|branco) suave)\b/,
  'South Africa': /\b(wine of origin|oorsprong)\b/,
  Canada: /\bvqa\b/,
};

/** Words of a language, under the country that makes most of the wine labelled in it. */
const LANGUAGE_PATTERNS = {
  Italy:
    /\b(tenut[ae]|cantin[ae]|azienda|fattoria|poder[ei]|cascina|masseria|castello|poggio|borgo|feud[oi]|marches[ei]|fratelli|famiglia|vign(a|et[oi]|aioli)|vini|vendemmia|riserva|superiore|rosso|bianco|rosato|dolce|spumante|millesimato|della|delle|degli)\b/,
  Portugal: /\b(quinta|herdade|adega|vinh[ao]s?|colheita|escolha|garrafeira|encostas?|branco)\b/,
  Spain:
    /\b(bodegas|cellers?|crianza|denominacion|senorio|castillo|pagos?|vendimia|joven|vinyes|negre|rosat)\b/,
  Germany:
    /\b(weingut|weinhaus|gutswein|winzer|qualitatswein|trocken|halbtrocken|feinherb|lieblich|weiss|weisswein|rotwein)\b/,
  Hungary: /\b(pinceszet|pince|boraszat|birtok|szaraz|vorosbor|feherbor)\b/,
  Romania: /\b(crama|cramele|domeniul|domeniile|podgoria)\b/,
  'Czech Republic': /\b(vinarstvi|pozdni sber|jakostni|zemske)\b/,
  Croatia: /\b(vinarija|vrhunsko|kvalitetno)\b/,
  Greece: /\bktima\b/,
  'South Africa': /\b(landgoed|wynkelder|wyne?)\b/,
  France: /\b(chateau|domaine|vignobles?|vignerons?|vignes|recolte|grand vin|rouge|fils|freres)\b/,
};

/** `text` is normalized. */
export function findLegalWordingCountry(text: string): string | undefined {
  return findKey(LEGAL_WORDING_PATTERNS, pattern => pattern.test(text));
}

/** `text` is normalized. */
export function findLanguageCountry(text: string): string | undefined {
  return findKey(LANGUAGE_PATTERNS, pattern => pattern.test(text));
}
