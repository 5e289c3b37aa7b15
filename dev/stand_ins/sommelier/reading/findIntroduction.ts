import { getArticle, type Article } from '@corklight/core/guide/guide';
import type { Occasion, Plan } from '../../../../functions/src/sommelier/plan/plan';
import { BEGINNER, parseRequest } from './parseRequest';
import type { Reading } from './readQuestion';

const HOLIDAY_MEAL =
  /\b(?:thanksgiving|christmas|easter)\b(?! gift| present| egg| pudding| cake| dessert| cookie| morning| brunch)/;
const ARTICLE_IDS_BY_OCCASION: Partial<Record<Occasion, string>> = {
  celebration: 'toasts',
  gift: 'gifts',
  hostGift: 'host-gift',
  party: 'party-wines',
  date: 'date-night',
  hotWeather: 'outdoors',
};

export function findOccasionArticle({ occasion }: Plan): Article | null {
  return occasion && getArticle(ARTICLE_IDS_BY_OCCASION[occasion] ?? '');
}

/** The article for a member who has a reason not to drink and asks for alcohol-free wine. */
export function findAlternative({ alcohol }: Plan): Article | null {
  return alcohol === 'free' ? getArticle('alcohol-free') : null;
}

/** The article that introduces the picks, by the conditions that a question states and does not inherit. */
export function findIntroduction({ question, text }: Reading): Article | null {
  const { request } = parseRequest(question, text);
  if (request.alcohol !== 'any') {
    return findAlternative(request) ?? getArticle('low-alcohol');
  }
  if (request.styles.length > 0) {
    return null;
  }
  if (request.occasion && request.dishes.length === 0) {
    return findOccasionArticle(request);
  }
  if (HOLIDAY_MEAL.test(text)) {
    return getArticle('holiday-meals');
  }
  return BEGINNER.test(text) && request.dishes.length === 0 ? getArticle('where-to-start') : null;
}
