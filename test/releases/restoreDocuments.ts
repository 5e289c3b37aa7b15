import { firestore } from '../support/admin';

export async function restoreDocuments(documentsByPath: Record<string, object>): Promise<void> {
  const batch = firestore.batch();
  for (const [documentPath, document] of Object.entries(documentsByPath)) {
    batch.set(firestore.doc(documentPath), document);
  }
  await batch.commit();
}
