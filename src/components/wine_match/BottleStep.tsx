import { filterByText, getWineSearchText } from '@corklight/core/cellar/textFilter';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useConfirmedBottles } from '../../hooks/useScannedBottles';
import { getScanVintage } from '../../stores/scans/confirmScan';
import { useRecentScans } from '../../stores/scans/recentScans';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { Screen, Toolbar } from '../common/Screen';
import { WineChooser } from '../search/WineChooser';
import { WineRow } from '../wine/WineRow';
import { getReferenceTitle, type MatchReference } from './matchReference';
import { StepHeading } from './StepHeading';

const MAX_RECENT_CHOICES = 5;

interface BottleStepProps {
  reference: MatchReference;
  onChangeReference(): void;
  onSelect(wineId: string, vintage?: string): void;
}

function RecentScanChoices({
  searchText,
  onSelect,
}: Pick<BottleStepProps, 'onSelect'> & { searchText: string }) {
  const bottles = useConfirmedBottles(useRecentScans()).data ?? [];
  const matches = filterByText(bottles, searchText, ({ wine }) => getWineSearchText(wine));
  return matches.length === 0 ? null : (
    <Column>
      <AppText role="heading" variant="label">
        Recent scans
      </AppText>
      {matches.slice(0, MAX_RECENT_CHOICES).map(({ scan, wine }) => (
        <WineRow
          key={wine.id}
          wine={wine}
          onPress={() => onSelect(wine.id, getScanVintage(scan))}
        />
      ))}
      <AppText role="heading" variant="label" style={styles.catalogHeading}>
        Catalog
      </AppText>
    </Column>
  );
}

export function BottleStep({ reference, onChangeReference, onSelect }: BottleStepProps) {
  const navigation = useNavigation();
  return (
    <Screen title="Wine Match" isScrollable={false}>
      <Toolbar>
        <StepHeading
          stepNumber={1}
          title={getReferenceTitle(reference)}
          action={<Button label="Change" variant="plain" onPress={onChangeReference} />}
        />
        <StepHeading stepNumber={2} title="Scan or search the bottle" isActive />
        <Button
          label="Scan the bottle"
          icon="scan"
          onPress={() => navigation.navigate('MatchScan')}
          style={styles.scanButton}
        />
      </Toolbar>
      <WineChooser
        autoFocus={false}
        onSelect={wine => onSelect(wine.id)}
        renderHeader={searchText => (
          <RecentScanChoices searchText={searchText} onSelect={onSelect} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  catalogHeading: { marginTop: spacing.md },
  scanButton: { marginBottom: spacing.md },
});
