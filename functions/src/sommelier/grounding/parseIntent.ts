import type { ChatMessage } from '@corklight/core/sommelier/chat';
import { parsePreferences, type Preferences } from './parsePreferences';
import type { Trait } from './traits';
import { normalizeQuestion } from './vocabulary';

export type HistoryMessage = Pick<ChatMessage, 'role' | 'text' | 'wines'>;

export interface Intent extends Preferences {
  isAboutCellar: boolean;
  asksForSimilar: boolean;
  /** The wines already linked in the replies that this question follows up. */
  shownWineIds: string[];
}

const CELLAR_QUESTION =
  /\b(?:my (?:cellar|collection|bottles|wines|rack)|(?<!how )(?:should|can|could|shall|do) (?:i|we) open|(?<!how )to open|open (?:tonight|now|next|first)|(?:do i|i already) (?:have|own)(?! to)|i own|in stock|drink (?:tonight|soon|first))\b/;
const SIMILAR_QUESTION =
  /\b(?:similar|alternatives?|(?:something|anything|wines?|more|else|one) like)\b/;
const FOLLOW_UP =
  /^(?:and|or|but|no|not|ok|maybe|actually)\b|\b(?:another|else|others?|more|less|too|instead|different|(?:what|how) about|cheaper|sweeter|drier|lighter|bolder|smoother|fruitier)\b/;
const BACK_REFERENCE = /\b(?:it|why|(?:that|first|second) one)\b/i;

/** A new type, grape or origin replaces all three; a new style replaces its own group. */
function isReplaced(trait: Trait, { requested, avoided }: Preferences): boolean {
  return (
    avoided.flat().some(({ name }) => name === trait.name) ||
    requested.some(
      ({ kind, group }) => group === trait.group || (kind !== 'style' && trait.kind !== 'style'),
    )
  );
}

function applyQuestion(previous: Intent | null, question: string): Intent {
  const text = normalizeQuestion(question);
  const preferences = parsePreferences(question);
  const intent = {
    ...preferences,
    isAboutCellar: CELLAR_QUESTION.test(text),
    asksForSimilar: SIMILAR_QUESTION.test(text),
    shownWineIds: [],
  };
  const namesWineKind = preferences.requested.some(trait => trait.kind !== 'style');
  const isFullRequest = namesWineKind && !/^(?:and|or)\b|\b(?:instead|about|another)\b/.test(text);
  if (!previous || !FOLLOW_UP.test(text) || isFullRequest || intent.asksForSimilar) {
    return intent;
  }
  const isAboutCellar = intent.isAboutCellar || (previous.isAboutCellar && !/\bbuy\b/.test(text));
  if (intent.foods.length > 0) {
    return { ...intent, isAboutCellar };
  }
  return {
    requested: [
      ...intent.requested,
      ...previous.requested.filter(trait => !isReplaced(trait, preferences)),
    ],
    avoided: [...intent.avoided, ...previous.avoided],
    foods: previous.foods,
    isAboutCellar,
    asksForSimilar: previous.asksForSimilar && !namesWineKind,
    shownWineIds: previous.shownWineIds,
  };
}

/** True for a question such as "is it good?", after which "another one" resumes the request. */
function isAside(question: string): boolean {
  const { requested, avoided, foods } = parsePreferences(question);
  const addsNothing =
    avoided.length + foods.length === 0 && requested.every(({ kind }) => kind === 'style');
  return addsNothing && BACK_REFERENCE.test(question);
}

/** Reads `question`. A follow-up such as "something lighter" inherits from `history` (oldest first). */
export function parseIntent(question: string, history: HistoryMessage[]): Intent {
  let intent: Intent | null = null;
  for (const { role, text, wines } of history) {
    if (role === 'user') {
      intent = intent && isAside(text) ? intent : applyQuestion(intent, text);
    } else {
      intent?.shownWineIds.push(...wines.map(wine => wine.id));
    }
  }
  return applyQuestion(intent, question);
}
