import { judgeWine } from '@corklight/core/advice/judgeWine';
import { useNavigation } from '@react-navigation/native';
import { useDiscoverFeed } from '../../hooks/useAdvice';
import { useMemberModel } from '../../hooks/useVerdict';
import { AdvisedWineCard } from '../advice/AdvisedWineCard';
import { RetryNote } from '../advice/RetryNote';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Layout';
import { QueryView } from '../common/QueryView';
import { SkeletonRows } from '../common/Skeleton';

/** With `maxCount` it is one block of a screen. Otherwise it fills the screen. */
export function PickList({ maxCount }: { maxCount?: number }) {
  const navigation = useNavigation();
  const model = useMemberModel();
  const { data: feed, isOutdated, ...query } = useDiscoverFeed();
  // An outdated feed without picks does not mean that there are none.
  const data = isOutdated && feed?.picks.length === 0 ? undefined : feed?.picks;
  return (
    <QueryView
      ErrorComponent={maxCount ? RetryNote : undefined}
      query={{ ...query, data }}
      skeleton={<SkeletonRows rowCount={maxCount} />}
    >
      {picks =>
        picks.length === 0 ? (
          <EmptyState
            scene="search"
            title="No picks right now"
            hint="Nothing new fits your taste and budget. You can raise your budget in Profile."
            actions={[
              {
                label: 'Browse all wines',
                variant: 'secondary',
                onPress: () => navigation.navigate('Search'),
              },
            ]}
          />
        ) : (
          <Column gap="md">
            {picks.slice(0, maxCount).map(wine => (
              <AdvisedWineCard key={wine.id} wine={wine} reason={judgeWine(model, wine).reason} />
            ))}
          </Column>
        )
      }
    </QueryView>
  );
}
