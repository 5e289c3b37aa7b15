import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/common/EmptyState';
import { MenuGroup, MenuRow } from '../components/common/MenuRow';
import { QueryList } from '../components/common/QueryList';
import { Screen } from '../components/common/Screen';
import { RecentScanCard } from '../components/scan/RecentScanCard';
import { useConfirmedBottles } from '../hooks/useScannedBottles';
import type { ScreenProps } from '../navigation/routes';
import { useRecentScans } from '../stores/scans/recentScans';
import { spacing } from '../theme/scales';

export function RecentScansScreen({ navigation }: ScreenProps<'RecentScans'>) {
  const scans = useRecentScans();
  const bottles = useConfirmedBottles(scans);
  const items = scans.flatMap(scan => {
    const wine = bottles.data?.find(bottle => bottle.scan === scan)?.wine ?? null;
    return scan.wineId && !wine ? [] : [{ id: scan.id, scan, wine }];
  });
  return (
    <Screen title="Recent scans" isScrollable={false}>
      <QueryList
        query={{ ...bottles, data: bottles.data || items.length > 0 ? items : undefined }}
        header={
          <View style={styles.header}>
            <MenuGroup>
              <MenuRow
                icon="reader-outline"
                label="Past wine lists"
                onPress={() => navigation.navigate('PastLists')}
              />
            </MenuGroup>
          </View>
        }
        renderItem={({ scan, wine }) => <RecentScanCard scan={scan} wine={wine} />}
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

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
});
