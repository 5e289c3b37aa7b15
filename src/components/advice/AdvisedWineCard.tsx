import type { WineSummary } from '@corklight/core/wine';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Card } from '../common/Layout';
import { WineLinkRow } from '../wine/WineLinkRow';

/** A wine row above the reason that it is advised. */
export function AdvisedWineCard({ wine, reason }: { wine: WineSummary; reason: string }) {
  return (
    <Card style={styles.card}>
      <WineLinkRow wine={wine} />
      <AppText variant="small" color="body">
        {reason}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
});
