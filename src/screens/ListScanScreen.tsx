import { useEffect, useState } from 'react';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { QueryView } from '../components/common/QueryView';
import { Screen } from '../components/common/Screen';
import { ListOptionsSheet } from '../components/list_scans/ListOptionsSheet';
import { RankedList } from '../components/list_scans/RankedList';
import { useDeleteListScan, useListScan } from '../hooks/useListScans';
import { useScanNavigation } from '../hooks/useScanNavigation';
import type { ScreenProps } from '../navigation/routes';
import { confirmAction } from '../stores/dialog';
import { acknowledgeListResult } from '../stores/listRequest';

export function ListScanScreen({ navigation, route }: ScreenProps<'ListScan'>) {
  const { listScanId } = route.params;
  const { openCamera } = useScanNavigation();
  const listQuery = useListScan(listScanId);
  const deleteList = useDeleteListScan(listScanId);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  useEffect(() => acknowledgeListResult(listScanId), [listScanId]);

  async function confirmDeletion(): Promise<void> {
    setAreOptionsOpen(false);
    const isConfirmed = await confirmAction({
      title: 'Delete this list?',
      message: 'Wines that you saved from it stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteList.mutate(undefined, { onSuccess: () => navigation.goBack() });
    }
  }

  if (!listQuery.data) {
    return (
      <Screen title="Wine list">
        <QueryView query={listQuery}>
          {() => (
            <EmptyState
              scene="lists"
              title="This list was deleted"
              hint="Scan it again to rank it."
              actions={[{ label: 'Open the camera', onPress: openCamera }]}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      title={listQuery.data.name ?? 'Wine list'}
      isScrollable={false}
      action={
        <IconButton
          label="Name or delete this list"
          icon="ellipsis-horizontal"
          size={22}
          disabled={deleteList.isPending}
          onPress={() => setAreOptionsOpen(true)}
        />
      }
    >
      <RankedList key={listScanId} savedList={listQuery.data} />
      {areOptionsOpen && (
        <ListOptionsSheet
          listScan={listQuery.data}
          onDelete={confirmDeletion}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </Screen>
  );
}
