import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import type { WineSummary } from '@corklight/core/wine';
import { joinDetails } from '../../utils/joinDetails';
import { Card } from '../common/Layout';
import { Section } from '../common/Section';
import { Fact } from '../styles/StyleFacts';

export function WineFacts({ wine }: { wine: WineSummary }) {
  const { grapes, abv } = wine;
  const origin = joinDetails(wine.region, wine.country);
  return (
    <Section title="In the bottle">
      <Card gap="lg">
        {grapes.length > 0 && (
          <Fact
            icon="leaf-outline"
            label={grapes.length === 1 ? 'Grape' : 'Grapes'}
            text={grapes.join(', ')}
          />
        )}
        {origin !== '' && <Fact icon="location-outline" label="From" text={origin} />}
        {abv !== null && <Fact icon="water-outline" label="Strength" text={`${abv}% alcohol`} />}
        <Fact icon="thermometer-outline" label="Serving" text={getWineStyle(wine).serving} />
      </Card>
    </Section>
  );
}
