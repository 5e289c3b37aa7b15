import { filterByText, getWineSearchText } from '@corklight/core/cellar/textFilter';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useConfirmedBottles } from '../../hooks/useScannedBottles';
import { getScanVintage } from '../../stores/scans/confirmScan';
import { useRecentScans } from '../../stores/scans/recentScans';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DividedList } from '../common/Divider';
import { Column } from '../common/Layout';
import { Screen } from '../common/Screen';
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
      <DividedList>
        {matches.slice(0, MAX_RECENT_CHOICES).map(({ scan, wine }) => (
          <WineRow
            key={wine.id}
            wine={wine}
            onPress={() => onSelect(wine.id, getScanVintage(scan))}
          />
        ))}
      </DividedList>
      <AppText role="heading" variant="label" style={styles.catalogHeading}>
        Catalog
      </AppText>
    </Column>
  );
}

export function BottleStep({ reference, onChangeReference, onSelect }: BottleStepProps) {
  const navigation = useNavigation();
  const steps = (
    <Column gap="xs">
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
    </Column>
  );
  return (
    <Screen title="Wine Match" isScrollable={false}>
      <WineChooser
        autoFocus={false}
        introduction={steps}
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
  scanButton: { marginBottom: spacing.sm },
});
