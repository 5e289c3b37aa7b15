import sample from 'lodash/sample';

const ADJECTIVES = ['Bright', 'Cheerful', 'Curious', 'Friendly', 'Mellow', 'Sunny', 'Wandering'];
const GRAPES = ['Barbera', 'Chenin', 'Malbec', 'Merlot', 'Moscato', 'Pinot', 'Riesling', 'Syrah'];

/** Returns a random public name, such as "Curious Merlot", that reveals nothing about a member. */
export function suggestNickname(): string {
  return `${sample(ADJECTIVES)} ${sample(GRAPES)}`;
}
