import { formatCount } from '@corklight/core/text';
import type { ExportKind } from '@corklight/core/transfer/exports';
import { useMutation } from '@tanstack/react-query';
import { fetchAccountExport, fetchCsvExport } from '../api/transfer';
import { getDevice } from '../device/deviceRegistry';
import { getMember } from '../stores/account';
import { countUnsentEdits } from '../stores/cellar/cellarStore';
import { getIsOnline } from '../stores/connectivity';
import { confirmAction } from '../stores/dialog';
import { getToday } from '../utils/calendarDates';

async function confirmOmittedEdits(): Promise<boolean> {
  const editCount = countUnsentEdits();
  if (editCount === 0 || !getIsOnline()) {
    return true;
  }
  return confirmAction({
    title: 'Still syncing',
    message: `The file will be missing ${formatCount(editCount, 'recent edit')} from this phone.`,
    confirmLabel: 'Export anyway',
  });
}

async function fetchExportFile(userId: string, kind: ExportKind) {
  const baseName = `corklight-${kind}-${getToday()}`;
  if (kind === 'account') {
    const text = await fetchAccountExport(userId);
    return { name: `${baseName}.json`, mimeType: 'application/json', text };
  }
  const text = await fetchCsvExport(userId, kind);
  return { name: `${baseName}.csv`, mimeType: 'text/csv', text };
}

/** Downloads an export and opens the share sheet. */
export function useExport(userId: string) {
  return useMutation({
    mutationFn: async (kind: ExportKind) => {
      if (!(await confirmOmittedEdits())) {
        return;
      }
      const file = await fetchExportFile(userId, kind);
      // The last page can arrive after its member signed out.
      if (getMember()?.id === userId) {
        await getDevice().files.shareFile(file);
      }
    },
  });
}
