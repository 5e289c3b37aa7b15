import {
  writePairings,
  writeTastingNotes,
  type DescribedWine,
} from '@corklight/core/knowledge/describeWine';
import { pickTaste, type Taste } from '@corklight/core/taste';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { useMember } from '../../stores/account';
import { VerdictBanner } from '../advice/VerdictBanner';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Section } from '../common/Section';
import { TasteSliders } from '../journal/TasteSliders';
import { TasteBars } from '../taste/TasteBars';
import { ESTIMATE_LABEL } from '../wine_detail/WineOverview';

interface StylePreviewProps {
  wine: DescribedWine;
  isTasteEstimated: boolean;
  /** Null returns to the estimate. */
  onChangeTaste(taste: Taste | null): void;
}

/** What a wine of this style is like, before it is saved. */
export function StylePreview({ wine, isTasteEstimated, onChangeTaste }: StylePreviewProps) {
  const tier = useMember()?.tier ?? 'beginner';
  const facts = uniq(compact([...wine.grapes, wine.region, wine.country]));
  return (
    <>
      <VerdictBanner wine={wine} />
      {isTasteEstimated ? (
        <Section
          title="Taste"
          subtitle={ESTIMATE_LABEL}
          action={
            <Button
              label="Adjust"
              accessibleLabel="Adjust the taste"
              variant="plain"
              onPress={() => onChangeTaste(pickTaste(wine))}
            />
          }
        >
          <TasteBars taste={wine} />
        </Section>
      ) : (
        <Section
          title="Taste"
          subtitle="As you describe it"
          action={
            <Button
              label="Reset"
              accessibleLabel="Reset the taste"
              variant="plain"
              onPress={() => onChangeTaste(null)}
            />
          }
        >
          <TasteSliders taste={wine} onChange={onChangeTaste} />
        </Section>
      )}
      <Section title="What to expect" subtitle={ESTIMATE_LABEL}>
        <AppText>{writeTastingNotes(wine)}</AppText>
        {facts.length > 0 && (
          <Row isWrapping>
            {facts.map(fact => (
              <Badge key={fact} label={fact} />
            ))}
          </Row>
        )}
      </Section>
      <Section title="Food pairings">
        <AppText>{writePairings(wine).find(pairing => pairing.tier === tier)?.text}</AppText>
      </Section>
    </>
  );
}
