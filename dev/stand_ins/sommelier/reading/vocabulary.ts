import { SETTING_WORDS, STOP_WORDS } from '@corklight/core/guide/searchTerms';
import { createWordSet } from '@corklight/core/names/genericWords';

/** Function words and conversational filler, beyond the guide's stop words. It has no negation. */
const FILLER_WORDS = createWordSet(`
  absolutely advice again ah ahh all almost already alright alrighty always anybody anyways
  apologies appreciate around ask asked asking awesome back because bit both bottle bottles bro
  bruh bs cause clue clueless complete completely confused cool cos couldve curious cuz dear
  definitely dude dumb each eh either em embarrassed enough er essentially etc fyi generally
  genuinely gosh guess guys haha heard heck hell help hes hiya hm hmm honest hoping hows hrm huh
  ill imo ish kind kindly kinds know lil literally little lmao lot lots mate mostly much myself nah
  need needs newb newbie noob nope normally now obviously oh ok okay ones oof ooh oops out perhaps
  plus possible possibly pretty probably promise quick quite rather real reckon right rofl said
  shall shes silly simple simply smh somebody soo sooo sorry sort sorta stuff stupid
  supposedly sure thank theyre theyve think thinking tho though thought thoughts told total true
  truly ty type types typically uh umm understand understood up usually wanted wants way well welp
  weve whatever whys wonder wouldve wow ya yall yay yeah yep yes yikes yo youd youre youve
`);

/** Words of the story around a question. No answer depends on them. */
const STORY_WORDS = createWordSet(`
  actual ago ahead embarrassing everything happy meant mins altogether called chipping classy currently daytime decided ended exactly finally flatmate
  gang gorgeous hopefully housemate lately mentioned moment noticed panicked parent planned recently remember
  round seem seemed seems sometimes team treat went whole worried
`);
/** These describe a meal or a budget. In a request that has neither, they are its real subject. */
export const PURPOSE_WORDS = createWordSet(`
  apple baked basil blackened board boil boiled bowl braised bread breaded breast breasts broiled butter
  cook cooked cooking crispy delivered delivery dill dip eat eating fillet fillets fried frozen garlic
  ginger glazed gravy grill grilled grilling herb herbs homemade honey hot leftover leftovers
  lemon lime loaded made make makes making marinated mashed onions pan parm platter poached potato
  potatoes price prices rice roast roasted roasting rosemary sauce sauteed seared side skewers
  apricots batch byo byob feast hour mash run covered deep frying main board course creamy figs nuts olives peppers plate pot salad spread tray veg veggies
  slow smoked spend steamed stuffed takeaway takeout
`);

export function splitWords(text: string): string[] {
  return text.split(' ').filter(Boolean);
}

/** The `words` that a reading has to explain before it may answer without a caveat. */
export function listContentWords(words: string[]): string[] {
  return words.filter(
    word =>
      ![STOP_WORDS, FILLER_WORDS, STORY_WORDS, SETTING_WORDS].some(wordSet => wordSet.has(word)) &&
      !SETTING_WORDS.has(word.replace(/s$/, '')),
  );
}
