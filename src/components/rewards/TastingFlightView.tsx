import type { User } from '@corklight/core/account';
import { TASTE_AXES, type TasteAxis } from '@corklight/core/taste';
import { TASTE_VOCABULARY } from '@corklight/core/tasteVocabulary';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useReplaceFlight, useRewards, useTastingFlight } from '../../hooks/useRewards';
import { confirmAction } from '../../stores/dialog';
import { EmptyState } from '../common/EmptyState';
import { PillGroup } from '../common/PillGroup';
import { QueryView } from '../common/QueryView';
import { SkeletonCards } from '../common/Skeleton';
import { FlightSteps } from './FlightSteps';
import { UnlockInvitation } from './UnlockInvitation';

const AXIS_OPTIONS = TASTE_AXES.map(value => ({ value, label: TASTE_VOCABULARY[value].label }));

interface SavedFlightProps {
  userId: string;
  axis: TasteAxis;
  isUnlocked: boolean;
}

function SavedFlight({ userId, axis, isUnlocked }: SavedFlightProps) {
  const navigation = useNavigation();
  const flightQuery = useTastingFlight(userId, axis);
  const replacement = useReplaceFlight(userId, axis);

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Start a new flight?',
      message: 'Three other wines replace these. Your tastings stay in your journal.',
      confirmLabel: 'Choose new wines',
    });
    if (isConfirmed) {
      replacement.mutate();
    }
  }

  if (flightQuery.data?.steps.length === 0) {
    return (
      <EmptyState
        icon="wine"
        title="No flight for this taste"
        hint="We found no three wines far enough apart that suit you and your budget. Try another taste."
      />
    );
  }
  const nextAction = isUnlocked
    ? { label: 'New flight', isLoading: replacement.isPending, onPress: confirmReplacement }
    : { label: 'Unlock more flights', onPress: () => navigation.navigate('Rewards') };
  return (
    <QueryView query={flightQuery} skeleton={<SkeletonCards />}>
      {flight => <FlightSteps axis={axis} nextAction={nextAction} {...flight} />}
    </QueryView>
  );
}

function FlightPicker({ member, savedAxes }: { member: User; savedAxes: TasteAxis[] }) {
  const [axis, setAxis] = useState(savedAxes.at(0) ?? TASTE_AXES[0]);
  const [requestedAxis, setRequestedAxis] = useState<TasteAxis | null>(null);
  const isUnlocked = member.unlockedFeatures.includes('tasting_flights');

  function renderFlight() {
    if (isUnlocked || axis === (savedAxes.at(0) ?? requestedAxis)) {
      return <SavedFlight key={axis} userId={member.id} axis={axis} isUnlocked={isUnlocked} />;
    }
    if (savedAxes.length > 0) {
      return <UnlockInvitation feature="tasting_flights" title="Unlock a flight for every taste" />;
    }
    return (
      <EmptyState
        scene="quiz"
        title="Your first flight is free"
        hint="A flight is three wines in your budget, each a step further in one taste."
        actions={[
          {
            label: `Start with ${TASTE_VOCABULARY[axis].label.toLowerCase()}`,
            onPress: () => setRequestedAxis(axis),
          },
        ]}
      />
    );
  }

  return (
    <>
      <PillGroup label="Taste to explore" options={AXIS_OPTIONS} value={axis} onChange={setAxis} />
      {renderFlight()}
    </>
  );
}

export function TastingFlightView({ member }: { member: User }) {
  return (
    <QueryView query={useRewards(member.id)} skeleton={<SkeletonCards />}>
      {({ flightAxes }) => <FlightPicker member={member} savedAxes={flightAxes} />}
    </QueryView>
  );
}
