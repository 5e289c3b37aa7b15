import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/scales';
import { Button } from '../common/Button';
import { Screen, Toolbar } from '../common/Screen';
import { WineChooser } from '../search/WineChooser';
import { getReferenceTitle, type MatchReference } from './matchReference';
import { StepHeading } from './StepHeading';

interface BottleStepProps {
  reference: MatchReference;
  onChangeReference(): void;
  onSelect(wineId: string): void;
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
      <WineChooser autoFocus={false} onSelect={wine => onSelect(wine.id)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scanButton: { marginBottom: spacing.md },
});
