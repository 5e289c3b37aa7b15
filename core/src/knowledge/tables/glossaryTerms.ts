// prettier-ignore
export const GLOSSARY_ROWS: [names: string, explanation: string][] = [
  ['Sweetness', 'How much sugar you can taste. Most wine has almost none, even when it smells of ripe fruit.'],
  ['Acidity|acid|acidic', 'The tartness that makes your mouth water, as lemonade does. More of it tastes fresh; less tastes soft.'],
  ['Tannin|tannins|tannic', 'The drying feel on your gums, like strong black tea. It comes from grape skins, so you find it mostly in reds.'],
  ['Body', 'How heavy a wine feels in your mouth. Think of skimmed milk (light), whole milk (medium) and cream (full).'],
];
