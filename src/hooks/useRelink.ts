import { formatWineTitle, type WineSummary } from '@corklight/core/wine';
import type { RelinkTarget } from '../navigation/params/cellarParams';
import { relinkRecord } from '../stores/cellar/edits';
import { showToast } from '../stores/toast';
import { useReplica } from './useCellar';

/** Returns a function that gives the bottle or tasting `target` another wine. */
export function useRelink(target: RelinkTarget | undefined): (wine: WineSummary) => Promise<void> {
  const record = useReplica(
    ({ contents }) => target && contents.tables[target.table].get(target.recordId),
  );
  return async wine => {
    if (record && record.wineId !== wine.id) {
      await relinkRecord(record, wine);
      showToast(`Changed to ${formatWineTitle(wine)}`);
    }
  };
}
