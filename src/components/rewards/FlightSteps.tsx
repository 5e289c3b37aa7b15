import type { TastingFlight } from '@corklight/core/premiumFeatures';
import type { TasteAxis } from '@corklight/core/taste';
import { describeTasteLevel, TASTE_VOCABULARY } from '@corklight/core/tasteVocabulary';
import { useNavigation } from '@react-navigation/native';
import { useOpinions } from '../../hooks/useMemberHistory';
import { Illustration } from '../art/Illustration';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button, type ButtonProps } from '../common/Button';
import { HeroCard } from '../common/HeroCard';
import { IconButton } from '../common/IconButton';
import { IconNote } from '../common/IconNote';
import { Card, Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Section } from '../common/Section';
import { SegmentedBar } from '../taste/SegmentedBar';
import { showTasteExplanation } from '../taste/TasteBars';
import { WineLinkRow } from '../wine/WineLinkRow';

const STEP_TITLES = ['1 · Close to home', '2 · A step further', '3 · The stretch'];

interface FlightStepsProps extends TastingFlight {
  axis: TasteAxis;
  /** Leads to another flight. */
  nextAction: ButtonProps;
}

function CompletionCard({ nextAction }: Pick<FlightStepsProps, 'nextAction'>) {
  return (
    <Column gap="md">
      <HeroCard art={<Illustration scene="success" />}>
        <AppText role="heading" variant="heading">
          Flight complete
        </AppText>
        <AppText variant="small" color="body">
          You’ve tasted all three, and your stars now shape your picks.
        </AppText>
      </HeroCard>
      <Button {...nextAction} />
    </Column>
  );
}

export function FlightSteps({ axis, direction, steps, nextAction }: FlightStepsProps) {
  const navigation = useNavigation();
  const vocabulary = TASTE_VOCABULARY[axis];
  // The device's journal also has the tastings that the server has not received yet.
  const opinions = useOpinions();
  const tastedFlags = steps.map(
    ({ wine, isTasted }) =>
      isTasted || opinions.some(opinion => opinion.hasStars && opinion.wine.id === wine.id),
  );
  const tastedCount = tastedFlags.filter(Boolean).length;
  const isComplete = tastedCount === steps.length;
  return (
    <>
      {isComplete && <CompletionCard nextAction={nextAction} />}
      <Section
        title={`Toward ${vocabulary[direction]} wines`}
        subtitle={`${tastedCount} of ${steps.length} tasted`}
        action={
          <IconButton
            label={`What is ${vocabulary.label.toLowerCase()}?`}
            icon="help-circle-outline"
            color="secondary"
            onPress={() => showTasteExplanation(axis)}
          />
        }
      >
        <ProgressBar label="Wines tasted" value={tastedCount} max={steps.length} />
        {steps.map(({ wine, guidance }, index) => (
          <Card key={wine.id}>
            <Row isSpread isWrapping>
              <Row>
                <AppText variant="label">{STEP_TITLES[index]}</AppText>
                {tastedFlags[index] && <Badge label="Tasted" color="success" />}
              </Row>
              <AppText variant="small">
                {describeTasteLevel(axis, wine[axis])} · {wine[axis].toFixed(1)}
              </AppText>
            </Row>
            <SegmentedBar value={wine[axis]} />
            <WineLinkRow wine={wine} />
            <IconNote icon="bulb-outline" text={guidance} />
            {index === tastedFlags.indexOf(false) && (
              <Button
                label="Log this tasting"
                onPress={() => navigation.navigate('TastingForm', { wineId: wine.id })}
              />
            )}
          </Card>
        ))}
      </Section>
      {!isComplete && <Button {...nextAction} variant="secondary" />}
    </>
  );
}
