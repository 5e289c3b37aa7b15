import { countBottles, type CellarItem } from '@corklight/core/cellar/cellarItems';
import { formatCount } from '@corklight/core/text';
import { formatWineTitle, type WineSummary } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDueBottles } from '../../hooks/useCellar';
import { useUnratedScan } from '../../hooks/useUnratedScan';
import { dismissScan } from '../../stores/dismissedScans';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Card, Column, Row } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { Pill } from '../common/Pill';
import { WinePicture } from '../wine/WinePicture';

function UnratedScanCard({ userId, wine }: { userId: string; wine: WineSummary }) {
  const navigation = useNavigation();
  return (
    <Card gap="sm" style={styles.card}>
      <Row gap="md">
        <WinePicture wine={wine} width={48} height={64} />
        <Column isFlexible>
          <AppText variant="strong">Did you try {formatWineTitle(wine)}?</AppText>
          <AppText variant="small">A rating sharpens your picks.</AppText>
        </Column>
      </Row>
      <Row isWrapping style={styles.answers}>
        <Pill
          label="Rate it"
          icon="star-outline"
          onPress={() => navigation.navigate('TastingForm', { wineId: wine.id })}
        />
        <Pill label="I didn’t" onPress={() => dismissScan(userId, wine.id)} />
      </Row>
    </Card>
  );
}

function DueBottlesRow({ items }: { items: CellarItem[] }) {
  const navigation = useNavigation();
  const firstTitle = formatWineTitle(items[0].wine);
  return (
    <MenuGroup>
      <MenuRow
        icon="hourglass-outline"
        label={`${formatCount(countBottles(items), 'bottle')} to drink soon`}
        detail={items.length > 1 ? `Start with ${firstTitle}` : firstTitle}
        onPress={() => navigation.navigate('Tabs', { screen: 'Cellar', params: { status: 'due' } })}
      />
    </MenuGroup>
  );
}

/** At most one reminder: an unrated scan, or else the bottles that are due. */
export function Reminder({ userId }: { userId: string }) {
  const scannedWine = useUnratedScan(userId);
  const dueItems = useDueBottles();
  if (scannedWine) {
    return <UnratedScanCard userId={userId} wine={scannedWine} />;
  }
  return dueItems.length > 0 ? <DueBottlesRow items={dueItems} /> : null;
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  answers: { rowGap: 0 },
});
