import type { Palate, PalateType } from '../palate';
import type { Tier } from '../tiers';

export const TOPIC_PROMPTS = [
  'Will I like this wine?',
  'What food goes with it?',
  'Find me something similar',
];

export const FOLLOW_UP_PROMPT = 'Show me something else';

const PALATE_PROMPTS: Record<PalateType, string> = {
  crisp_white: 'Pick a crisp white for me',
  aromatic_white: 'Pick a fragrant white for me',
  light_red: 'Pick a light red for me',
  bold_red: 'Pick a bold red for me',
  sweet: 'Pick something sweet for me',
  sparkling: 'Pick a sparkling wine for me',
};

const TIER_PROMPTS: Record<Tier, string[]> = {
  beginner: ['What does “dry” mean?', 'How long does an open bottle last?'],
  intermediate: ['What goes with Thai curry?', 'How do Malbec and Pinot Noir differ?'],
  expert: ['What goes with roast duck?', 'Compare Barolo and Barbaresco'],
};

interface MemberProfile {
  tier: Tier;
  palate: Palate | null;
  hasBottles: boolean;
}

export function suggestPrompts({ tier, palate, hasBottles }: MemberProfile): string[] {
  return [
    ...(hasBottles ? ['What should I open tonight?'] : []),
    palate ? PALATE_PROMPTS[palate.wineType] : 'Pick a wine for me',
    ...TIER_PROMPTS[tier],
  ];
}
