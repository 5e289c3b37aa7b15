import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/scales';
import { Row } from '../../common/Layout';
import { Pill } from '../../common/Pill';
import { useComparisonActions } from './useComparisonActions';

/** Leads from the page of a scanned wine to the comparison tray. */
export function ComparisonPills({ scanId }: { scanId: string }) {
  return (
    <Row isWrapping style={styles.row}>
      {useComparisonActions(scanId).map(({ label, icon, onPress }) => (
        <Pill key={label} label={label} icon={icon} onPress={onPress} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', rowGap: 0, marginTop: -spacing.sm },
});
