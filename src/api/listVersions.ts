import { COLLECTIONS } from '@corklight/core/collections';
import {
  collection,
  getCount,
  getDocs,
  limit,
  orderBy,
  query,
  where,
  type Query,
} from 'firebase/firestore/lite';
import { getFirebase } from './firebase';
import { runRequestAs } from './request';

async function fetchCount(documents: Query): Promise<number> {
  return (await getCount(documents)).data().count;
}

async function fetchFirstTimestamp(documents: Query, field: string): Promise<number> {
  const { docs } = await getDocs(documents);
  return docs[0]?.get(field)?.toMillis() ?? 0;
}

/** A text that changes whenever a favorite is added or removed. It costs two reads. */
export function fetchFavoritesVersion(userId: string): Promise<string> {
  const favorites = query(
    collection(getFirebase().firestore, COLLECTIONS.favorites),
    where('userId', '==', userId),
  );
  return runRequestAs(userId, async () => {
    const parts = await Promise.all([
      fetchCount(favorites),
      fetchFirstTimestamp(query(favorites, orderBy('createdAt', 'desc'), limit(1)), 'createdAt'),
    ]);
    return parts.join(' ');
  });
}

/** A text that changes whenever the member posts, edits or deletes a review. It costs three reads. */
export function fetchReviewsVersion(userId: string): Promise<string> {
  const reviews = query(
    collection(getFirebase().firestore, COLLECTIONS.reviews),
    where('userId', '==', userId),
  );
  return runRequestAs(userId, async () => {
    const parts = await Promise.all([
      fetchCount(reviews),
      fetchFirstTimestamp(query(reviews, orderBy('createdAt', 'desc'), limit(1)), 'createdAt'),
      fetchFirstTimestamp(query(reviews, orderBy('editedAt', 'desc'), limit(1)), 'editedAt'),
    ]);
    return parts.join(' ');
  });
}
