import { collection, orderBy, query, where, type Firestore } from 'firebase/firestore/lite';

export function queryWines(firestore: Firestore) {
  const orderings = [orderBy('name')];
  return query(collection(firestore, 'wines'), where('type', '==', 'red'), ...orderings);
}
