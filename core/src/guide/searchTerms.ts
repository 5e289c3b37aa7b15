import once from 'lodash/once';
import { stem } from 'porter2';
import { createWordSet } from '../names/genericWords';
import { tokenizeText } from '../text';

const STOP_WORDS = createWordSet(`
  a about actually also am an and any anyone anything are as at be been being but by can could did
  do does doing even ever exactly for from get gets getting got had has have having he hello her
  here hey hi him his how i id if im in into is it its ive just kinda like me might mine must my of
  on one or our please really s say says she should so some someone something supposed tell than
  that thats the their them then there theres these they thing things this those to us very want
  was we were what whats when where whether which who will wine wines with would you your
`);

/** Reduces a number to its kind, and replaces a word whose sense depends on its neighbors. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/['’]/g, ''],
  [/[$£€] ?\d+/g, ' price '],
  [/[\d.]* ?%/g, ' percent '],
  [/\b((19|20)\d\ds?|\d0s)\b/g, ' year '],
  [/\b(\d+|two|three|four|five|six|seven|eight|nine|ten|twelve|twenty|fifty)\b/g, ' 0 '],
  [/\b(eat|eating|dinner|meal|dine) out\b|\bout (to|for) (dinner|eat|a meal)/g, 'restaurant'],
  [/\b(a|the|this|wine|liquor|grocery) stores?\b/g, 'shop'],
  [/\b(have|ive|never|half|be|been|best)[ -]drunk/g, '$1 drink'],
  [/\bcorked\b/g, 'corktaint'],
  [/\bhouse (wine|red|white)/g, 'housewine'],
  [/\b(what|which|right|correct|serving) order\b/g, 'sequence'],
  [/\b(the point|a bit|kind of|sort of|the deal|at all|a lot of|(best|right) way)\b/g, ''],
  [/\bmakes? (me|my|you|your)\b/g, ''],
];

/** Each line is a group of words that a question may use for one idea. */
const SYNONYM_LINES = `
  fridge refrigerator refrigerate
  chill cold cool
  sparkling champagne prosecco cava bubbly
  bubbles fizz fizzy carbonated carbonation bubbly tingle tingly
  red merlot malbec cabernet cab shiraz syrah noir zinfandel chianti rioja
  white chardonnay grigio riesling blanc moscato
  waiter waitress server bartender staff
  restaurant steakhouse bistro bar dining
  list menu
  shop supermarket grocery aisle retailer costco
  buy purchase
  choose pick select decide
  bad off spoiled ruined undrinkable wrecked
  ok okay fine alright acceptable
  safe dangerous harmful unsafe harm
  rude tacky impolite etiquette manners polite
  smell sniff aroma scent odor odour stink reek whiff
  taste flavor flavour
  last keep stay
  store storage keep stash
  cheap inexpensive affordable budget bargain
  expensive pricey costly fancy premium
  price cost spend pay money dollars bucks
  gift present
  party gathering crowd
  people guests adults person friends
  beginner newbie novice starter
  difference differ different versus vs compare
  mean meaning definition define stand explain
  opener corkscrew
  open uncork pop
  unopened sealed
  broke broken snapped crumbled
  pieces crumbs chunks specks flakes particles
  grit gritty sandy sludge gunk residue sediment grainy muddy
  musty moldy mouldy mildew damp
  mold mould fungus
  cloudy hazy murky foggy
  sour tart acidic acid sharp tangy
  bitter astringent harsh
  sweet sugary sweeter sweetest
  dry drier driest dryer
  strong stronger strongest strength potent boozy abv
  alcohol booze alcoholic
  low lower lowest least less fewer fewest
  old older oldest age aged decades
  big bigger biggest large giant huge
  quick fast quickest fastest hurry asap rapidly
  headache migraine head
  hangover hungover
  drunk tipsy buzzed wasted hammered intoxicated
  sick ill nauseous queasy
  allergic allergy intolerant sensitive
  flush blotchy rash hives itchy sneeze congested
  pregnant pregnancy expecting
  medication medicine meds pills drugs prescription tablets antibiotics painkillers
  healthy health healthier healthiest unhealthy
  calories fattening kcal diet fat
  sleep sleepy drowsy tired insomnia bed
  kids children child toddler teenager
  dog cat puppy kitten pet
  cook recipe
  substitute replace instead swap alternative sub
  spill stain knocked splashed
  shirt blouse clothes jeans carpet rug sofa couch
  plane airplane flight fly airline airport
  luggage suitcase baggage
  freeze froze frozen freezer
  leftover remaining unfinished rest
  left leave forgot
  color colour
  swirl spin twirl
  pronounce pronunciation mispronounce
  wash clean
  hold grip
  make made produce
  drink drank
  car trunk
  score points rating rated
`;

const getSynonymKeysByStem = once(() => {
  const keysByStem = new Map<string, Set<string>>();
  for (const words of SYNONYM_LINES.split('\n').map(tokenizeText)) {
    for (const wordStem of words.map(word => stem(word))) {
      keysByStem.set(wordStem, new Set(keysByStem.get(wordStem)).add(`~${words[0]}`));
    }
  }
  return keysByStem;
});

/** The words of `text` that carry its meaning. */
export function listKeywords(text: string): string[] {
  const plainText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase(),
  );
  return tokenizeText(plainText).filter(token => !STOP_WORDS.has(token));
}

/** The stem of `keyword`, then a key for each of its synonym groups. */
export function listSearchTerms(keyword: string): string[] {
  const wordStem = stem(keyword);
  return [wordStem, ...(getSynonymKeysByStem().get(wordStem) ?? [])];
}
