import { countBottles, type CellarItem } from '@corklight/core/cellar/cellarItems';
import { formatCount } from '@corklight/core/text';
import { formatWineTitle, type WineSummary } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import { useDueBottles } from '../../hooks/useCellar';
import { useUnratedScan } from '../../hooks/useUnratedScan';
import { dismissScan } from '../../stores/dismissedScans';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, Column, Row } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';

function UnratedScanCard({ userId, wine }: { userId: string; wine: WineSummary }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Column>
        <AppText variant="strong">Did you try {formatWineTitle(wine)}?</AppText>
        <AppText variant="small">You scanned it. A rating sharpens your picks.</AppText>
      </Column>
      <Row isWrapping gap="lg">
        <Button
          label="Rate it"
          icon="star-outline"
          variant="secondary"
          onPress={() => navigation.navigate('TastingForm', { wineId: wine.id })}
        />
        <Button
          label="I didn’t"
          accessibleLabel="I didn’t try it"
          variant="plain"
          onPress={() => dismissScan(userId, wine.id)}
        />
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
