import { EXPORTED_COLLECTIONS, type CollectionName } from '@corklight/core/collections';
import { privateWineFieldsSchema } from '@corklight/core/privateWine';
import type { AccountCursor, AccountPage } from '@corklight/core/transfer/exports';
import { Timestamp, type DocumentData } from 'firebase-admin/firestore';
import cloneDeepWith from 'lodash/cloneDeepWith';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { getUserReference } from '../platform/users';
import { auth } from '../platform/database';
import { consumeQuota } from '../platform/quotas';
import { isExported, readDocumentPage } from './memberDocuments';
import { EXPORT_PAGE_QUOTA } from './transferQuotas';

/** A page ends with the document that takes it past this size. */
const MAX_PAGE_BYTES = 2_000_000;
const SYNC_FIELDS = ['isDeleted', 'isEdited', 'operationIds'];

function toExportedDocument(data: DocumentData): unknown {
  return cloneDeepWith(omit(data, SYNC_FIELDS), value =>
    value instanceof Timestamp ? new Date(value.toMillis()).toISOString() : undefined,
  );
}

async function readExportedUser(userId: string): Promise<unknown> {
  const [document, { email = null }] = await Promise.all([
    getUserReference(userId).get(),
    auth.getUser(userId),
  ]);
  return toExportedDocument({ ...document.data(), email });
}

async function* iterateExportedDocuments(
  collectionName: CollectionName,
  userId: string,
  startCursor: string | null,
) {
  let cursor = startCursor;
  do {
    const { documents, nextCursor } = await readDocumentPage(collectionName, userId, cursor);
    yield* documents.filter(document => isExported(document.data()));
    cursor = nextCursor;
  } while (cursor);
}

/** Describes each catalog wine in `wineIds` with the fields of a private wine. */
async function describeCatalogWines(wineIds: Set<string>): Promise<unknown[]> {
  const catalog = await getCatalogIndex();
  const fieldNames = Object.keys(privateWineFieldsSchema.shape);
  return [...wineIds].flatMap(id => {
    const wine = catalog.getWine(id);
    return wine ? { ...pick(wine, fieldNames), id, isTasteEstimated: true } : [];
  });
}

export async function exportAccountPage(
  userId: string,
  cursor: AccountCursor | null,
): Promise<AccountPage> {
  await consumeQuota(EXPORT_PAGE_QUOTA, { userId });
  const collections: AccountPage['collections'] = cursor
    ? {}
    : { users: [await readExportedUser(userId)] };
  const wineIds = new Set<string>();
  const buildPage = async (nextCursor: AccountCursor | null) => ({
    collections: { ...collections, wines: await describeCatalogWines(wineIds) },
    nextCursor,
  });
  let pageBytes = 0;
  for (const [collectionIndex, name] of EXPORTED_COLLECTIONS.entries()) {
    if (cursor && collectionIndex < cursor.collectionIndex) {
      continue;
    }
    const startCursor = cursor?.collectionIndex === collectionIndex ? cursor.documentId : null;
    collections[name] = [];
    for await (const document of iterateExportedDocuments(name, userId, startCursor)) {
      const exportedDocument = toExportedDocument(document.data());
      collections[name].push(exportedDocument);
      wineIds.add(document.get('wineId') ?? '');
      pageBytes += Buffer.byteLength(JSON.stringify(exportedDocument));
      if (pageBytes > MAX_PAGE_BYTES) {
        return buildPage({ collectionIndex, documentId: document.id });
      }
    }
  }
  return buildPage(null);
}
