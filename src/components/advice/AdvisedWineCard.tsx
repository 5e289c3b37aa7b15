import type { PickRequest } from '@corklight/core/advice/judgePick';
import type { WineSummary } from '@corklight/core/wine';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Card } from '../common/Layout';
import { WineLinkRow } from '../wine/WineLinkRow';

interface AdvisedWineCardProps {
  wine: WineSummary;
  reason: string;
  request?: PickRequest;
}

/** A wine row above the reason that it is advised. */
export function AdvisedWineCard({ wine, reason, request }: AdvisedWineCardProps) {
  return (
    <Card style={styles.card}>
      <WineLinkRow wine={wine} request={request} />
      <AppText variant="small" color="body">
        {reason}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
});
