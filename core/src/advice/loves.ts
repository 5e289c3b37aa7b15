import orderBy from 'lodash/orderBy';
import { isDisliked } from './candidates';
import type { MemberModel } from './memberModel';
import { MIN_LIKED_RATING, NEUTRAL_RATING, type Opinion } from './opinions';
import { areSimilar } from './similarWines';

/** Clusters the liked wines by taste. Returns the best wine of each cluster, strongest cluster first. */
export function listSeparateLoves(model: MemberModel): Opinion[] {
  const likedOpinions = model.opinions.filter(({ rating }) => rating >= MIN_LIKED_RATING);
  const clusters: { best: Opinion; strength: number }[] = [];
  for (const opinion of orderBy(likedOpinions, 'rating', 'desc')) {
    const strength = opinion.rating - NEUTRAL_RATING;
    const cluster = clusters.find(({ best }) => areSimilar(best.wine, opinion.wine));
    if (cluster) {
      cluster.strength += strength;
    } else if (!isDisliked(model, opinion.wine)) {
      clusters.push({ best: opinion, strength });
    }
  }
  return orderBy(clusters, 'strength', 'desc').map(cluster => cluster.best);
}
