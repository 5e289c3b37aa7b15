import { searchStyles } from '@corklight/core/knowledge/searchStyles';
import { countEdits } from '@corklight/core/names/speller';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { listOwnedStyleNames } from '../reading/readQuestion';
import { listContentWords, splitWords } from '../reading/vocabulary';
import type { Subject } from './phrases';
import { listWines, type ParsedPrompt } from './readPrompt';

/** A word of a name may have one typo for this many letters. */
const LETTERS_PER_TYPO = 4;
const VINTAGE = /^(?:19|20)\d\d$/;

function isInTitle(word: string, { title }: Subject): boolean {
  return tokenizeName(title).some(
    token => countEdits(word, token) <= Math.floor(word.length / LETTERS_PER_TYPO),
  );
}

function isOfStyle(subject: Subject, styleName: string): boolean {
  const { title, grapes, origin } = subject;
  const tokens = tokenizeName(
    [title, grapes, origin, 'style' in subject ? subject.style : ''].join(' '),
  );
  return tokenizeName(styleName).every(token => tokens.includes(token));
}

function listSubjects(prompt: ParsedPrompt): Subject[] {
  const { text, intent, aspect, refersBack, styleNames, request } = prompt.reading;
  const words = listContentWords(splitWords(text));
  const askedWines = listWines(prompt, 'asked');
  const namedWines = askedWines.filter(wine => words.some(word => isInTitle(word, wine)));
  if (intent === 'recommend') {
    // "What goes with Oyster Bay?" reads as a request until the name is known.
    const mayBeMisread =
      prompt.reading.unreadRequestWords.length > 0 && request.exclusions.length === 0;
    return mayBeMisread ? namedWines : [];
  }
  const styles = styleNames
    .filter(name => !namedWines.some(wine => isOfStyle(wine, name)))
    .flatMap(name => prompt.styles.filter(({ title }) => title === searchStyles(name)[0]?.name));
  if (namedWines.length > 0) {
    return aspect === 'comparison' ? [...namedWines, ...styles] : namedWines;
  }
  if (!refersBack) {
    const ownedWines = listOwnedStyleNames(prompt.reading).flatMap(
      name => listWines(prompt, 'cellar').find(wine => wine.use && isOfStyle(wine, name)) ?? [],
    );
    return ownedWines.length === styles.length ? ownedWines : styles;
  }
  const followsPick = prompt.readings.some(reading => reading.intent === 'recommend');
  const picks = listWines(prompt, prompt.request.source === 'cellar' ? 'cellar' : 'suggestion');
  const wines = followsPick ? picks.slice(0, 1) : askedWines;
  return aspect === 'comparison' ? [...wines, ...styles] : wines;
}

/** The wines or styles that a question is about, and the words that it has besides. */
export function findSubjects(prompt: ParsedPrompt) {
  const subjects = listSubjects(prompt);
  const unreadWords = prompt.reading.unreadSubjectWords.filter(
    word =>
      !subjects.some(subject => isInTitle(word, subject)) &&
      !(VINTAGE.test(word) && prompt.reading.aspect !== 'verdict'),
  );
  // "Is Decoy a good Cabernet?" is not about the Decoy Chardonnay that the catalog has.
  const otherStyleNames =
    prompt.reading.refersBack || subjects.some(subject => 'description' in subject)
      ? []
      : prompt.reading.styleNames.filter(
          name => !subjects.some(subject => isOfStyle(subject, name)),
        );
  // One wine cannot be compared: "what is lighter than Merlot?"
  const lacksComparand =
    subjects.length === 1 &&
    /\b(?:than|diff\w*|vs|versus|same(?! (?:one|wine|bottle)(?! as))|^which(?=.*est\b))\b/.exec(
      prompt.reading.text,
    );
  return { subjects, unreadWords: [...unreadWords, ...otherStyleNames, ...(lacksComparand || [])] };
}
