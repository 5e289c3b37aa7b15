import type { Firestore } from 'firebase-admin/firestore';

export function queryWines(firestore: Firestore, sortField: string) {
  return firestore.collection('wines').orderBy(sortField);
}
