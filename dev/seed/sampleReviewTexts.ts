import { estimateWine } from '@corklight/core/knowledge/estimateWine';
import { describeTasteLevel } from '@corklight/core/tasteVocabulary';
import type { Tier } from '@corklight/core/tiers';
import type { Wine } from '@corklight/core/wine';
import upperFirst from 'lodash/upperFirst';

/** The texts that a reviewer of `tier` could write about `wine`, for 4 or 5 stars and for fewer. */
export function listReviewTexts(wine: Wine, tier: Tier): Record<'positive' | 'mixed', string[]> {
  const [flavor = 'ripe fruit', secondFlavor = 'spice'] = estimateWine(wine).flavors;
  const body = describeTasteLevel('body', wine.body).toLowerCase();
  const acidity = describeTasteLevel('acidity', wine.acidity).toLowerCase();
  const isRed = wine.type === 'red';
  const savouryDish = isRed ? 'roast lamb' : 'grilled fish';
  const dish = wine.sweetness >= 3 ? 'a fruit tart' : savouryDish;
  const structure = isRed ? 'tannin' : 'acidity';
  const texts = {
    beginner: {
      positive: [
        `First time I could really taste the ${flavor} everyone talks about. Buying it again.`,
        'Took this to a dinner party and three people asked what it was.',
        `Had it with ${dish} and it made a weeknight feel special.`,
        'I don’t have the wine words yet, but this was very easy to enjoy.',
        `Smells like ${secondFlavor}, in a good way. Even my partner, who drinks beer, liked it.`,
        'Picked it for the match score and the app was right.',
        `Not scary at all. Lots of ${flavor}, and no harsh aftertaste.`,
      ],
      mixed: [
        `A bit too ${isRed ? 'drying' : 'sharp'} for me on its own. Better once dinner arrived.`,
        'It was fine, though I couldn’t tell it from cheaper bottles I’ve had.',
        `I liked the smell more than the taste. Maybe ${flavor} isn’t my thing.`,
      ],
    },
    intermediate: {
      positive: [
        `${upperFirst(body)} and ${acidity}, with plenty of ${flavor}. Just right with ${dish}.`,
        `Give it twenty minutes in the glass and the ${secondFlavor} comes through nicely.`,
        `My go-to from ${wine.region || wine.country}. It has never let me down.`,
        `Tasted it beside two others of this style and it won easily. Lovely ${flavor}.`,
        'Well balanced and still good on the second evening. Worth the money.',
      ],
      mixed: [
        `Pleasant ${flavor} up front, but it fades quickly.`,
        `Well made, if a little predictable. It improved with ${dish}.`,
        `I’ve had more interesting bottles from ${wine.country} at this price.`,
      ],
    },
    expert: {
      positive: [
        `Precise ${flavor} and ${secondFlavor}, with well-judged ${structure} and a long finish.`,
        `A textbook ${wine.grapes[0] ?? 'blend'}. I pour it when friends ask what the style is about.`,
        `Restrained at first, then layers of ${flavor}. Don’t serve it too ${isRed ? 'warm' : 'cold'}.`,
        `True to ${wine.region || wine.country}: ${body}, ${acidity} and very good at the table.`,
        `The ${structure} carries the fruit beautifully. Consistent from year to year.`,
      ],
      mixed: [
        `Clean and correct, with simple ${flavor}. Short on complexity.`,
        'A fair introduction to the style, though it says little about where it was grown.',
        `The fruit and the ${structure} never quite come together for me.`,
      ],
    },
  };
  return texts[tier];
}
