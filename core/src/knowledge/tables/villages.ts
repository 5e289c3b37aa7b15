import type { ListCell } from './rows';

/**
 * Villages and vineyards that stand for their region where none is printed. They are not regions,
 * because a wine keeps its identity with or without one: "Pol Roger Brut, Épernay".
 */
// prettier-ignore
export const VILLAGE_ROWS: [region: string, names: ListCell][] = [
  ['Champagne', 'Reims|Épernay|Mesnil-sur-Oger|Le Mesnil|Avize|Cramant|Chouilly|Ambonnay|Bouzy|Verzenay|Verzy|Mareuil-sur-Aÿ|Cumières|Rilly-la-Montagne|Tours-sur-Marne'],
  ['Alsace', 'Kaefferkopf|Zinnkoepflé|Hengst|Goldert|Schoenenbourg|Pfersigberg|Mambourg|Rangen|Furstentum|Altenberg de Bergheim|Zotzenberg|Vorbourg|Hatschbourg|Muenchberg|Rosacker|Kastelberg|Kitterlé|Riquewihr|Ribeauvillé|Eguisheim|Turckheim|Kaysersberg|Edelzwicker'],
  ['Sancerre', 'Chavignol|Monts Damnés'],
  ['Muscadet', 'Clisson|Le Pallet'],
  ['Morgon', 'Côte du Py'],
  ['Barolo', 'Cannubi|Brunate|Bussia|Monprivato|Monvigliero|Monfortino|Cerequio|Vigna Rionda'],
  ['Barbaresco', 'Rabajà|Asili|Montestefano|Ovello|Sorì Tildìn'],
  ['Mosel', 'Trittenheim|Trittenheimer|Leiwen|Leiwener|Zeltingen|Zeltinger|Ockfen|Ockfener|Kanzem|Kanzemer|Wiltinger|Saarburger|Ayler Kupp|Scharzhofberger|Kröver|Winninger|Zeller Schwarze Katz'],
  ['Rheingau', 'Kiedrich|Kiedricher|Erbach|Erbacher|Hattenheim|Hattenheimer|Oestrich|Oestricher|Rauenthaler|Eltville|Geisenheimer|Johannisberger|Assmannshausen|Assmannshäuser'],
  ['Pfalz', 'Forster|Wachenheim|Wachenheimer|Ruppertsberger|Kallstadt|Kallstadter|Dürkheim|Dürkheimer|Gimmeldinger|Birkweiler|Laumersheim'],
  ['Rheinhessen', 'Westhofen|Westhofener|Oppenheimer|Nackenheim|Nackenheimer|Ingelheim|Ingelheimer|Flörsheim-Dalsheim'],
  ['Nahe', 'Niederhäuser|Schlossböckelheimer|Monzinger|Kreuznacher|Oberhäuser|Norheimer'],
  ['Franken', 'Würzburg|Würzburger|Iphofen|Iphöfer|Escherndorf|Escherndorfer|Randersacker|Randersackerer|Volkacher|Sommeracher|Bocksbeutel'],
  ['Baden', 'Ihringen|Ihringer|Achkarren|Achkarrer|Oberrotweiler|Durbach|Durbacher|Malterdinger|Meersburger'],
  ['Ahr', 'Mayschoss|Walporzheim|Walporzheimer|Dernau|Dernauer'],
  ['Wachau', 'Dürnstein|Dürnsteiner|Loibner|Loibenberg|Weissenkirchen|Achleiten'],
  ['Kamptal', 'Langenlois|Langenloiser|Zöbinger'],
  ['Valais', 'Vétroz|Chamoson|Salquenen|Salgesch|Sierre|Leytron|Saillon|Visperterminen'],
  ['Vaud', 'Calamin|Chardonne|Lutry|Ollon|Luins|Vinzel|Tartegnin|Morges|Bonvillars|Vully'],
  ['Geneva', 'Satigny|Dardagny|Peissy'],
  ['Graubünden', 'Malans|Malanser|Fläscher|Maienfeld|Maienfelder|Jenins|Jeninser'],
];
