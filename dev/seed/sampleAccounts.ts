import type { Palate } from '@corklight/core/palate';

export interface SampleAccount {
  email: string;
  displayName: string;
  description: string;
  palate: Palate;
  tastingCount: number;
  /** The ids of the perks that the member has redeemed. */
  perkIds: string[];
  isModerator?: boolean;
}

/** Each signs in like any member, with a code from the inbox. */
export const SAMPLE_ACCOUNTS: SampleAccount[] = [
  {
    email: 'beginner@corklight.test',
    displayName: 'Sample beginner',
    description: 'One tasting from the next tier',
    palate: { wineType: 'aromatic_white', sweetness: 2.6, acidity: 3.2, tannin: 1.2, body: 2.3 },
    tastingCount: 9,
    perkIds: [],
  },
  {
    email: 'intermediate@corklight.test',
    displayName: 'Sample intermediate',
    description: 'Tokens to spend',
    palate: { wineType: 'light_red', sweetness: 1.8, acidity: 3.3, tannin: 2, body: 2.5 },
    tastingCount: 18,
    perkIds: [],
  },
  {
    email: 'expert@corklight.test',
    displayName: 'Sample expert',
    description: 'Both premium features',
    palate: { wineType: 'bold_red', sweetness: 1.9, acidity: 2.8, tannin: 3.4, body: 4.4 },
    tastingCount: 34,
    perkIds: ['palate_report', 'tasting_flights', 'sample-discount'],
  },
  {
    email: 'moderator@corklight.test',
    displayName: 'Sample moderator',
    description: 'Reports to review',
    palate: { wineType: 'crisp_white', sweetness: 1.4, acidity: 4.2, tannin: 1.1, body: 2 },
    tastingCount: 3,
    perkIds: [],
    isModerator: true,
  },
];
