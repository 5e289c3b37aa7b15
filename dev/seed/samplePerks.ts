import type { SavePerkRequest } from '@corklight/core/moderation';
import times from 'lodash/times';

function createCodes(prefix: string, count: number): string[] {
  return times(count, index => `SAMPLE-${prefix}-${1001 + index}`);
}

export const SAMPLE_PERKS: SavePerkRequest[] = [
  {
    perkId: 'sample-discount',
    title: '10% off at Sample Wine Shop',
    description: 'Enter the code at checkout, or show it in the store. One order for each code.',
    cost: 50,
    limitPerMember: 2,
    active: true,
    codes: createCodes('SHOP', 25),
  },
  {
    perkId: 'sample-tour',
    title: 'Tour for two at Sample Vineyard',
    description: 'A guided walk and four wines to taste. Quote the code when you book.',
    cost: 150,
    limitPerMember: 1,
    active: true,
    codes: createCodes('TOUR', 3),
  },
];
