import { EmptyState } from '../components/common/EmptyState';
import { MenuGroup, MenuRow } from '../components/common/MenuRow';
import { QueryList } from '../components/common/QueryList';
import { Screen, Toolbar } from '../components/common/Screen';
import { WineLinkRow } from '../components/wine/WineLinkRow';
import { useWineSummaries } from '../hooks/useWines';
import type { ScreenProps } from '../navigation/routes';
import { useRecentScanStore } from '../stores/recentScans';

export function RecentScansScreen({ navigation }: ScreenProps<'RecentScans'>) {
  const wines = useWineSummaries(useRecentScanStore(state => state.wineIds));
  return (
    <Screen title="Recent scans" isScrollable={false}>
      <Toolbar>
        <MenuGroup>
          <MenuRow
            icon="reader-outline"
            label="Past wine lists"
            onPress={() => navigation.navigate('PastLists')}
          />
        </MenuGroup>
      </Toolbar>
      <QueryList
        query={wines}
        renderItem={wine => <WineLinkRow wine={wine} />}
        emptyState={
          <EmptyState
            scene="scans"
            title="No bottles scanned yet"
            hint="The bottles you scan are listed here."
            actions={[{ label: 'Scan a bottle', onPress: navigation.goBack }]}
          />
        }
      />
    </Screen>
  );
}
