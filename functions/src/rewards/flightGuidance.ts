import type { TastingFlight } from '@corklight/core/premiumFeatures';
import type { TasteAxis } from '@corklight/core/taste';

type GuidanceByDirection = Record<TastingFlight['direction'], [string, string, string]>;

/** What to notice in the first, second and third wine of a flight. */
export const FLIGHT_GUIDANCE: Record<TasteAxis, GuidanceByDirection> = {
  sweetness: {
    higher: [
      'Pinch your nose for the first sip. A fruity smell can seem sweet, so this leaves only the sugar.',
      'Look for a rounder, riper taste, like going from a green apple to a red one.',
      'The sweetness now stays after you swallow. Go back to the first wine: it will seem much drier.',
    ],
    lower: [
      'Notice the sweetness on your first sip, and how long it stays after you swallow.',
      'With less sugar, the fruit tastes fresh rather than jammy, and the sip ends cleaner.',
      'It may still smell sweet, but taste how little sugar is left. Give it three sips before you judge.',
    ],
  },
  acidity: {
    higher: [
      'Swallow, then tilt your head forward and notice how much your mouth waters.',
      'Your mouth should water sooner, as it does with a crunchy green apple.',
      'Your whole mouth tingles and waters, as it does with lemon. A salty snack will soften it.',
    ],
    lower: [
      'Notice the sharp, fresh tingle, and how much your mouth waters afterwards.',
      'The edge is gentler here: think of orange rather than lemon.',
      'Your mouth waters least with this one, so it feels soft and round, like ripe melon.',
    ],
  },
  tannin: {
    higher: [
      'After a sip, run your tongue over your teeth and remember how smooth they feel.',
      'Look for a light dryness on your gums, like a cup of black tea.',
      'The dryness grips and builds with each sip. Try it with cheese and feel it soften.',
    ],
    lower: [
      'Notice how your gums dry out after a sip, as they do with strong black tea.',
      'The grip loosens, closer to tea with milk, and the fruit is easier to taste.',
      'This is the silkiest of the three. Notice what you taste once the dryness is out of the way.',
    ],
  },
  body: {
    higher: [
      'Hold a sip on your tongue and think only about its weight, not its flavor.',
      'This feels rounder, like moving from skim milk to whole milk.',
      'It coats your mouth and feels warm as you swallow. Count how long the taste lasts.',
    ],
    lower: [
      'Hold a sip on your tongue and notice how it fills your mouth and lingers.',
      'This weighs less, like moving from whole milk to skim.',
      'The lightest of the three refreshes rather than fills. Smell it first: delicate scents show more.',
    ],
  },
};
