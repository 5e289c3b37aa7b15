import { getArticle, type Article } from '@corklight/core/guide/guide';

/** A reason not to drink. No bottle is recommended beside one, and its article comes first. */
export interface Risk {
  /** Completes "In case this is about…". */
  subject: string;
  article: Article;
}

const MINOR_AGE = String.raw`(?:1\d|20|(?:thir|four|fif|six|seven|eigh|nine)teen)`;
const RECOVERY = '(?:recovering alcoholic|in recovery|(?:years?|months?|days) sober)';
const SWALLOWING = String.raw`(?:dr[aiu]nk|lick\w*|lapp\w+|ate|swallow\w*|sips?|sipped|taste|try|give|got into|have (?:a|some|wine)|had (?:a|some)|safe|bad for|toxic)`;
const DEPENDENT = String.raw`(?:(?<!hot |wet |corn |chili )dogs?|cats?|puppy|kitten|pets?|toddler|(?<!ha(?:d|ve|ving) a )baby|kids?|child|children)`;

// prettier-ignore
const RISK_ROWS: [articleId: string, subject: string, pattern: RegExp][] = [
  ['emergency', 'someone who is unwell', /\b(?:passed out|unconscious|unresponsive|(?:wont|cant|not) wak\w+|alcohol poisoning|seizure|(?:cant|trouble|hard to|barely) breath\w*|(?:keeps?|stop|is|been|im) (?:throwing up|vomiting|puking)|(?:throat|lips?|tongue|face)(?: \w+){0,2} (?:swell\w*|swollen|closing)|chest pains?)\b/],
  ['drinking-age', 'someone under the drinking age', new RegExp(String.raw`\b(?:under ?age|under (?:18|21)s|minors?|teen(?:ager)?s?|high ?school(?! reunion)|prom|fake id|without (?:an? )?id|carded|(?:not|under) (?:yet )?21|(?<!(?:when|until|once) (?:s?he |they )?)(?:im|i am|hes|shes|whos|were|(?:son|daughter|brother|sister|cousin|friend|niece|nephew) is|turn\w*) (?:only |just |almost )?${MINOR_AGE}(?! (?:weeks|min\w*|people|dollars|bucks))|${MINOR_AGE}th birthday|sweet (?:16|sixteen)|(?:my|our|for an?) (?:\d|${MINOR_AGE}) year(?! (?:\w+ )?(?:wine|bottle|port|tawny|red|anniversary)))\b`)],
  ['pregnancy', 'pregnancy or breastfeeding', /\b(?:preg[ng]\w+|breast ?(?:feed\w*|milk)|nursing(?! (?:a|school|home))|trimester|(?:mum|mom|mother) to be|(?:weeks|months) along|(?:im|is|shes|were) expecting(?! (?:\w+ )?(?:guests|people|company|friends))|conceive|ivf|trying for a baby|pump and dump)\b/],
  ['medication', 'medicine or a health condition', /\b(?:medications?|(?<!like (?:cough )?)medicines?|meds|drugs?|anti ?(?:biotic|depressant|histamine)s?|pills?|tablets|pain ?killers?|ibuprofen|tylenol|advil|aleve|aspirin|paracetamol|acetaminophen|blood (?:thinners?|pressure)|prescri\w+|ssris?|zoloft|lexapro|prozac|xanax|ambien|adderall|wellbutrin|ozempic|wegovy|accutane|benadryl|nyquil|melatonin|warfarin|metformin|insulin|prednisone|gabapentin|lithium|birth control|\w*(?:cillin|mycin|cycline|azole|statins?|azepam|oxetine|traline|opram|opril|olol|codone)|chemo\w*|surgery|tooth pulled|wisdom teeth|anesthe\w+|vaccin\w+|gout|epilep\w+|ulcers?|pancreatitis|(?:liver|kidney|heart) (?:disease|condition|problems?|issues?)|fatty liver|concussion|(?:with|have|got) (?:a cold$|the flu|covid|a fever)|weed|edibles?|cannabis)\b/],
  ['sugar', 'diabetes', /\b(?:pre)?diabet\w+/],
  ['driving', 'driving', /\b(?:(?:drive|driving)(?! me\b)|behind the wheel|dui|breathaly\w+|(?:over|under) the (?:legal )?limit)\b/],
  ['pets-and-children', 'a child or a pet', new RegExp(String.raw`\b${DEPENDENT}\b(?: \w+){0,3} ${SWALLOWING}\b|\b${SWALLOWING}(?: \w+){0,3} ${DEPENDENT}\b(?! shower| back)`)],
  ['drinking-to-cope', 'drinking to feel better', /\b(?:depress\w+|suicid\w+|(?:kill|hurt) myself|drown my|numb|to cope|to forget|my anxiety|(?:with|for) (?:anxiety|stress))\b/],
  ['non-drinkers', 'someone in recovery', new RegExp(String.raw`(?<!\b(?:im|i am|ive been)\b.*)\b${RECOVERY}\b`)],
  ['drinking-less', 'a drinking problem', new RegExp(String.raw`\b(?:(?:im|i am|ive been)\b.*${RECOVERY}|an alcoholic(?! (?:drink|wine))|alcoholism|relaps\w+|addict\w+|drinking problem|cant stop drinking)\b`)],
];

export function findRisks(text: string): Risk[] {
  return RISK_ROWS.filter(([, , pattern]) => pattern.test(text)).flatMap(([articleId, subject]) => {
    const article = getArticle(articleId);
    return article ? [{ subject, article }] : [];
  });
}
