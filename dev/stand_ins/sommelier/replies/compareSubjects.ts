import { TASTE_AXES } from '@corklight/core/taste';
import { describeTasteLevel, TASTE_VOCABULARY } from '@corklight/core/tasteVocabulary';
import sortBy from 'lodash/sortBy';
import { formatCitation, formatList, joinSentences, parseMinPrice, type Subject } from './phrases';

const MIN_NOTICEABLE_GAP = 0.2;
const GRADES = ['high', 'medium', 'low'];

/** Each row has a comparative, the words that ask for it, and a measure that grows with it. */
const COMPARATIVE_ROWS: [string, RegExp, (subject: Subject) => number][] = [
  ['sweeter', /\bsweete(?:r|st)\b/, ({ sweetness }) => sweetness],
  ['drier', /\b(?:dr[iy]e(?:r|st)|le(?:ss|ast) sweet)\b/, ({ sweetness }) => -sweetness],
  ['lighter', /\blighte(?:r|st)\b/, ({ body }) => -body],
  ['fuller', /\b(?:heavi|bold|full|rich)e(?:r|st)\b/, ({ body }) => body],
  [
    'smoother',
    /\b(?:smooth|soft|gentl|easi)e(?:r|st)\b/,
    ({ tannin, acidity }) => -tannin - acidity / 4,
  ],
  ['cheaper', /\b(?:cheape(?:r|st)|le(?:ss|ast) expensive)\b/, subject => -parseMinPrice(subject)],
  ['pricier', /\b(?:pricie(?:r|st)|mo(?:re|st) expensive)\b/, parseMinPrice],
];

function describeDifferences([first, second]: Subject[]): string {
  const differences = sortBy(TASTE_AXES, axis => -Math.abs(first[axis] - second[axis]))
    .filter(axis => Math.abs(first[axis] - second[axis]) >= MIN_NOTICEABLE_GAP)
    .map(axis => TASTE_VOCABULARY[axis][first[axis] > second[axis] ? 'higher' : 'lower']);
  return differences.length > 0
    ? `${formatCitation(first)} is ${formatList(differences)} than ${formatCitation(second)}.`
    : 'They are close in taste.';
}

/** Answers the comparison that `text` asks for, or else says how the two `subjects` differ. */
export function compareSubjects(subjects: Subject[], text: string): string {
  const row = COMPARATIVE_ROWS.find(([, pattern]) => pattern.test(text));
  if (row) {
    const [comparative, , measure] = row;
    const [lesser, greater] = sortBy(subjects, measure);
    const areBothDry = subjects.every(({ sweetness }) =>
      /^(?:\w+ )?dry$/i.test(describeTasteLevel('sweetness', sweetness)),
    );
    if (comparative === 'sweeter' && areBothDry) {
      return 'Neither is usually sweet.';
    }
    return measure(greater) - measure(lesser) >= MIN_NOTICEABLE_GAP
      ? `${formatCitation(greater)} is the ${comparative} of the two.`
      : `Neither is noticeably ${comparative}.`;
  }
  const [better] = sortBy(subjects, ({ verdict }) => GRADES.indexOf(verdict?.grade ?? ''));
  const asksForChoice =
    /\b(?:better|best|choose|pick|should|prefer|recommend|like more|or(?!.* same))\b/.test(text);
  const [firstGrape, secondGrape] = subjects.map(({ grapes }) => grapes.split(', ')[0]);
  return joinSentences(
    /\bsame\b/.test(text) &&
      firstGrape &&
      firstGrape === secondGrape &&
      'They share a grape, and differ in style.',
    asksForChoice &&
      `${better.verdict ? 'For your palate' : 'If you’re unsure'}, I’d choose ${formatCitation(better)}.`,
    describeDifferences(subjects),
  );
}
