import AsyncStorage, { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { version as appVersion } from '../../package.json';
import { registerDevice } from '../../src/device/deviceRegistry';
import { useAccountStore } from '../../src/stores/account';
import { getPhotoStorage, getReplica } from '../../src/stores/cellar/cellarStore';
import { useRecordLayoutStore } from '../../src/stores/cellar/recordLayouts';
import { getScanPhotoChoiceStore } from '../../src/stores/cellar/winePhotos';
import { getDismissedScanStore } from '../../src/stores/dismissedScans';
import { getDraftStore } from '../../src/stores/drafts';
import { keptPhotoStores, readKeptPhoto } from '../../src/stores/keptPhotos';
import { loadPersistedStores } from '../../src/stores/persistence';
import { getUnsentPreferenceStore } from '../../src/stores/preferences';
import { queryClient } from '../../src/stores/queryCache';
import { restoreQueries } from '../../src/stores/queryPersistence';
import { useRecentSearchStore } from '../../src/stores/recentSearches';
import { recentScanStores } from '../../src/stores/scans/recentScans';
import { watchScans } from '../../src/stores/scans/scanLifecycle';
import { registerErrorReporter } from '../../src/utils/errorReporting';
import { MEMBER_ID } from './fixtures';

/** Fills AsyncStorage and the blob store with texts by key, then loads them as a launch does. */
export async function startDevice(storedTexts, files) {
  const blobStore = createAsyncStorage('files');
  const reportedErrors = [];
  await Promise.all([AsyncStorage.setMany(storedTexts), blobStore.setMany(files)]);
  registerDevice({ appVersion, blobStore });
  registerErrorReporter({ captureError: error => reportedErrors.push(error) });
  const replica = getReplica(MEMBER_ID);
  await Promise.all([loadPersistedStores(), restoreQueries(blobStore), replica.load()]);
  // Offline, so that no queued request is sent.
  onlineManager.setOnline(false);
  watchScans();
  return {
    reportedErrors,
    replica,
    photoStorage: getPhotoStorage(MEMBER_ID),
    queryClient,
    readKeptPhoto,
    stores: {
      account: useAccountStore,
      recentSearches: useRecentSearchStore,
      recordLayouts: useRecordLayoutStore,
      dismissedScans: getDismissedScanStore(MEMBER_ID),
      drafts: getDraftStore(MEMBER_ID),
      keptPhotos: keptPhotoStores.getMemberStore(MEMBER_ID),
      recentScans: recentScanStores.getMemberStore(MEMBER_ID),
      scanPhotoChoice: getScanPhotoChoiceStore(MEMBER_ID),
      unsentPreferences: getUnsentPreferenceStore(MEMBER_ID),
    },
  };
}
