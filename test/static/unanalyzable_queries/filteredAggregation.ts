import { AggregateField, type Firestore } from 'firebase-admin/firestore';

export function sumStars(firestore: Firestore) {
  return firestore
    .collection('reviews')
    .where('hidden', '==', false)
    .aggregate({ stars: AggregateField.sum('stars') });
}
