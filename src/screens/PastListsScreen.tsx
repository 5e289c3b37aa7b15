import { listScanSchema } from '@corklight/core/list_scans/listScan';
import { useNavigation } from '@react-navigation/native';
import { MemberGate } from '../components/account/MemberGate';
import { EmptyState } from '../components/common/EmptyState';
import { MenuRow } from '../components/common/MenuRow';
import { QueryList } from '../components/common/QueryList';
import { Screen } from '../components/common/Screen';
import { describeListContents, getListTitle } from '../components/list_scans/listTitle';
import { useHistory } from '../hooks/useHistory';
import { useScanNavigation } from '../hooks/useScanNavigation';
import { cacheListScan } from '../stores/listScanCache';

function PastLists({ userId }: { userId: string }) {
  const navigation = useNavigation();
  const query = useHistory('listScans', listScanSchema, userId);
  const { openCamera } = useScanNavigation();
  return (
    <QueryList
      query={{ ...query, data: query.data?.filter(listScan => listScan.status === 'done') }}
      renderItem={listScan => (
        <MenuRow
          label={getListTitle(listScan)}
          detail={describeListContents(listScan)}
          onPress={() => {
            cacheListScan(listScan);
            navigation.navigate('ListScan', { listScanId: listScan.id });
          }}
        />
      )}
      emptyState={
        <EmptyState
          scene="lists"
          title="No wine lists yet"
          hint="Photograph a restaurant’s list and we’ll rank it for you."
          actions={[{ label: 'Open the camera', onPress: openCamera }]}
        />
      }
    />
  );
}

export function PastListsScreen() {
  return (
    <MemberGate title="Past wine lists" purpose="scan wine lists">
      {member => (
        <Screen title="Past wine lists" isScrollable={false}>
          <PastLists userId={member.id} />
        </Screen>
      )}
    </MemberGate>
  );
}
