import type { WineSummary } from '@corklight/core/wine';
import { useSimilarWines } from '../../hooks/useAdvice';
import { RetryNote } from '../advice/RetryNote';
import { DividedList } from '../common/Divider';
import { Section } from '../common/Section';
import { SkeletonRows } from '../common/Skeleton';
import { WineRail } from '../discover/WineRail';
import { WineLinkRow } from '../wine/WineLinkRow';

export function SimilarWines({ wine }: { wine: WineSummary }) {
  const { data, error, refetch } = useSimilarWines(wine);
  if (!data) {
    return (
      <Section title="Similar wines">
        {error ? <RetryNote error={error} onRetry={refetch} /> : <SkeletonRows rowCount={2} />}
      </Section>
    );
  }
  return (
    <>
      {data.cheaper.length > 0 && (
        <Section title="Like this, for less">
          <DividedList>
            {data.cheaper.map(cheaperWine => (
              <WineLinkRow key={cheaperWine.id} wine={cheaperWine} />
            ))}
          </DividedList>
        </Section>
      )}
      {data.similar.length > 0 && (
        <Section title="Similar wines">
          <WineRail wines={data.similar} />
        </Section>
      )}
    </>
  );
}
