import { firestore } from '../support/admin';

export async function restoreDocuments(documentsByPath: Record<string, object>): Promise<void> {
  const batch = firestore.batch();
  for (const [documentPath, document] of Object.entries(documentsByPath)) {
    batch.set(firestore.doc(documentPath), document);
  }
  await batch.commit();
}

/** Replaces every document of the project. Import `emptyProject` first. */
export async function resetDatabase(documentsByPath: Record<string, object>): Promise<void> {
  const { FIRESTORE_EMULATOR_HOST, GCLOUD_PROJECT } = process.env;
  const url = `http://${FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${GCLOUD_PROJECT}/databases/(default)/documents`;
  await fetch(url, { method: 'DELETE' });
  await restoreDocuments(documentsByPath);
}
