import { recordLayoutsFormat } from '../formats/recordLayouts';
import { createPersistedStore } from '../persistence';

export const useRecordLayoutStore = createPersistedStore(recordLayoutsFormat, {
  cellar: 'list',
  journal: 'grid',
});
