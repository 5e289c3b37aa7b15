import type { Firestore, Query } from 'firebase-admin/firestore';

export function queryWines(firestore: Firestore) {
  let query: Query = firestore.collection('wines');
  query = query.where('type', '==', 'red');
  return query.orderBy('name');
}
