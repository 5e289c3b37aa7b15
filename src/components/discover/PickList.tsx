import { describeFlavors } from '@corklight/core/knowledge/describeFlavors';
import type { Palate } from '@corklight/core/palate';
import { writePickReason } from '@corklight/core/verdict';
import { StyleSheet } from 'react-native';
import { useDiscoverFeed } from '../../hooks/useCatalog';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { Card, Column } from '../common/Layout';
import { QueryView } from '../common/QueryView';
import { SkeletonRows } from '../common/Skeleton';
import { WineLinkRow } from '../wine/WineLinkRow';

export function PickList({ palate, maxCount }: { palate: Palate; maxCount?: number }) {
  return (
    <QueryView query={useDiscoverFeed()} skeleton={<SkeletonRows rowCount={maxCount} />}>
      {({ picks }) =>
        picks.length === 0 ? (
          <EmptyState
            icon="sparkles"
            title="No picks right now"
            hint="New wines appear here as the catalog grows."
          />
        ) : (
          <Column gap="md">
            {picks.slice(0, maxCount).map(wine => (
              <Card key={wine.id} gap="xs" style={styles.card}>
                <WineLinkRow wine={wine} />
                <AppText variant="small" color="accentText">
                  {describeFlavors(wine)} {writePickReason(palate, wine)}
                </AppText>
              </Card>
            ))}
          </Column>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
});
