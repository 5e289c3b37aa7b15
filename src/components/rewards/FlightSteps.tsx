import type { TastingFlight } from '@corklight/core/premiumFeatures';
import type { TasteAxis } from '@corklight/core/taste';
import { describeTasteLevel, TASTE_VOCABULARY } from '@corklight/core/tasteVocabulary';
import { useNavigation } from '@react-navigation/native';
import { useOpinions } from '../../hooks/useMemberHistory';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { IconNote } from '../common/IconNote';
import { Card, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Section } from '../common/Section';
import { SegmentedBar } from '../taste/SegmentedBar';
import { showTasteExplanation } from '../taste/TasteBars';
import { WineLinkRow } from '../wine/WineLinkRow';

const STEP_TITLES = ['1 · Close to home', '2 · A step further', '3 · The stretch'];

export function FlightSteps({ axis, direction, steps }: TastingFlight & { axis: TasteAxis }) {
  const navigation = useNavigation();
  const vocabulary = TASTE_VOCABULARY[axis];
  // The device's journal also has the tastings that the server has not received yet.
  const opinions = useOpinions();
  const tastedFlags = steps.map(
    ({ wine, isTasted }) =>
      isTasted || opinions.some(opinion => opinion.hasStars && opinion.wine.id === wine.id),
  );
  const tastedCount = tastedFlags.filter(Boolean).length;
  return (
    <Section
      title={`Toward ${vocabulary[direction]} wines`}
      subtitle={
        tastedCount === steps.length
          ? 'Flight complete'
          : `${tastedCount} of ${steps.length} tasted`
      }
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
  );
}
