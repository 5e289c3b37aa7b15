import type { KeyValueStore } from '../../../src/device/types';

const BLOB_CACHE_NAME = 'blobStore';

export const blobStore: KeyValueStore = {
  async getItem(key) {
    const response = await caches.match(`/${key}`, { cacheName: BLOB_CACHE_NAME });
    return response ? response.text() : null;
  },
  async setItem(key, value) {
    const cache = await caches.open(BLOB_CACHE_NAME);
    await cache.put(`/${key}`, new Response(value));
  },
  async removeItem(key) {
    const cache = await caches.open(BLOB_CACHE_NAME);
    await cache.delete(`/${key}`);
  },
};
