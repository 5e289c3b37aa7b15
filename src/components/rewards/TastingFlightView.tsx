import type { TastingFlight } from '@corklight/core/premiumFeatures';
import { TASTE_AXES, type TasteAxis } from '@corklight/core/taste';
import { describeTasteLevel, TASTE_VOCABULARY } from '@corklight/core/tasteVocabulary';
import { useState } from 'react';
import { useTastingFlight } from '../../hooks/useRewards';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { IconNote } from '../common/IconNote';
import { Card, Row } from '../common/Layout';
import { PillGroup } from '../common/PillGroup';
import { QueryView } from '../common/QueryView';
import { Section } from '../common/Section';
import { SegmentedBar } from '../taste/SegmentedBar';
import { showTasteExplanation } from '../taste/TasteBars';
import { WineLinkRow } from '../wine/WineLinkRow';

const AXIS_OPTIONS = TASTE_AXES.map(value => ({ value, label: TASTE_VOCABULARY[value].label }));
const STEP_TITLES = ['1 · Close to home', '2 · A step further', '3 · The stretch'];

function FlightSteps({ axis, direction, steps }: TastingFlight & { axis: TasteAxis }) {
  const vocabulary = TASTE_VOCABULARY[axis];
  if (steps.length === 0) {
    return (
      <EmptyState
        icon="wine"
        title="No flight for this taste"
        hint="The catalog has no three wines far enough apart. Try another taste."
      />
    );
  }
  return (
    <Section
      title={`Toward ${vocabulary[direction]} wines`}
      subtitle="Taste them in order, at your own pace"
      action={
        <IconButton
          label={`What is ${vocabulary.label.toLowerCase()}?`}
          icon="help-circle-outline"
          color="secondary"
          onPress={() => showTasteExplanation(axis)}
        />
      }
    >
      {steps.map(({ wine, guidance }, index) => (
        <Card key={wine.id} gap="sm">
          <Row isSpread isWrapping>
            <AppText variant="label" color="accentText">
              {STEP_TITLES[index]}
            </AppText>
            <AppText variant="small">
              {describeTasteLevel(axis, wine[axis])} · {wine[axis].toFixed(1)}
            </AppText>
          </Row>
          <SegmentedBar value={wine[axis]} />
          <WineLinkRow wine={wine} />
          <IconNote icon="bulb-outline" text={guidance} />
        </Card>
      ))}
    </Section>
  );
}

export function TastingFlightView({ userId }: { userId: string }) {
  const [axis, setAxis] = useState<TasteAxis>('sweetness');
  const flightQuery = useTastingFlight(userId, axis);
  return (
    <>
      <PillGroup label="Taste to stretch" options={AXIS_OPTIONS} value={axis} onChange={setAxis} />
      <QueryView query={flightQuery}>{flight => <FlightSteps axis={axis} {...flight} />}</QueryView>
    </>
  );
}
