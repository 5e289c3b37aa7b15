import { randomUUID } from 'node:crypto';
import {
  getDefaultCollectionId,
  type CellarBottle,
  type CellarCollection,
  type Tasting,
} from '@corklight/core/cellar/records';
import type { SyncedRecord } from '@corklight/core/cellar/syncedRecord';
import { getWinePhotoId, type WinePhoto } from '@corklight/core/cellar/winePhotos';
import type { PrivateWine } from '@corklight/core/privateWine';

export const OWNER_ID = 'owner';

const TASTE = { sweetness: 1.2, acidity: 3.4, tannin: 3.2, body: 3.5 };

function buildMetadata(): SyncedRecord {
  return {
    id: randomUUID(),
    userId: OWNER_ID,
    isDeleted: false,
    importId: null,
    isEdited: true,
    operationIds: [],
    createdAt: Date.now(),
    updatedAt: Date.now(),
  };
}

export function buildCollection(overrides: Partial<CellarCollection> = {}): CellarCollection {
  return { ...buildMetadata(), name: 'Gifts', isDefault: false, ...overrides };
}

export function buildDefaultCollection(userId = OWNER_ID): CellarCollection {
  return buildCollection({
    id: getDefaultCollectionId(userId),
    userId,
    name: 'My cellar',
    isDefault: true,
  });
}

export function buildBottle(overrides: Partial<CellarBottle> = {}): CellarBottle {
  return {
    ...buildMetadata(),
    collectionId: getDefaultCollectionId(overrides.userId ?? OWNER_ID),
    wineId: 'wine',
    quantity: 3,
    vintage: null,
    isNonVintage: false,
    sizeMl: 750,
    price: null,
    valuation: null,
    currency: null,
    location: '',
    drinkFrom: null,
    drinkBy: null,
    purchaseDate: null,
    note: '',
    drunkOn: [],
    deletedQuantity: 0,
    ...overrides,
  };
}

export function buildTasting(overrides: Partial<Tasting> = {}): Tasting {
  return {
    ...buildMetadata(),
    ...TASTE,
    wineId: 'wine',
    rating: 4,
    vintage: null,
    isNonVintage: false,
    notes: '',
    tastedOn: '2026-03-01',
    flavors: [],
    dislikeReason: null,
    ...overrides,
  };
}

export function buildPrivateWine(overrides: Partial<PrivateWine> = {}): PrivateWine {
  return {
    ...buildMetadata(),
    ...TASTE,
    id: `private-${randomUUID()}`,
    name: 'Garage Red',
    wineryName: '',
    type: 'red',
    country: '',
    region: '',
    grapes: [],
    abv: null,
    vintage: null,
    isNonVintage: false,
    isTasteEstimated: true,
    ...overrides,
  };
}

export function buildWinePhoto(overrides: Partial<WinePhoto> = {}): WinePhoto {
  const photo = { ...buildMetadata(), wineId: 'wine', fileId: randomUUID(), ...overrides };
  return { ...photo, id: getWinePhotoId(photo.userId, photo.wineId) };
}
