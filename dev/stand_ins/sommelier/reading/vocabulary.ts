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
  shall shes silly simple simply smh somebody sommelier soo sooo sorry sort sorta stuff stupid
  supposedly sure thank theyre theyve think thinking tho though thought thoughts told total true
  truly ty type types typically uh umm understand understood up usually wanted wants way well welp
  weve whatever whys wonder wouldve wow ya yall yay yeah yep yes yikes yo youd youre
`);

export function splitWords(text: string): string[] {
  return text.split(' ').filter(Boolean);
}

/** The `words` that a reading has to explain before it may answer without a caveat. */
export function listContentWords(words: string[]): string[] {
  return words.filter(
    word =>
      ![STOP_WORDS, FILLER_WORDS, SETTING_WORDS].some(wordSet => wordSet.has(word)) &&
      !SETTING_WORDS.has(word.replace(/s$/, '')),
  );
}
