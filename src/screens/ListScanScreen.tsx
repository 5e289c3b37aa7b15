import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { QueryView } from '../components/common/QueryView';
import { Screen } from '../components/common/Screen';
import { RankedList } from '../components/list_scans/RankedList';
import { useDeleteListScan, useListScan } from '../hooks/useListScans';
import type { ScreenProps } from '../navigation/routes';
import { confirmAction } from '../stores/dialog';

export function ListScanScreen({ navigation, route }: ScreenProps<'ListScan'>) {
  const { listScanId } = route.params;
  const listQuery = useListScan(listScanId);
  const deleteList = useDeleteListScan(listScanId);

  async function confirmDeletion(): Promise<void> {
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
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      title="Wine list"
      isScrollable={false}
      action={
        <IconButton
          label="Delete this list"
          icon="trash-outline"
          size={22}
          disabled={deleteList.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <RankedList listScan={listQuery.data} />
    </Screen>
  );
}
