import { OFFLINE_MESSAGE } from '@corklight/core/errors';
import { useState } from 'react';
import { MemberGate } from '../components/account/MemberGate';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { BottleStep } from '../components/wine_match/BottleStep';
import type { MatchReference } from '../components/wine_match/matchReference';
import { MatchResult } from '../components/wine_match/MatchResult';
import { ReferenceStep } from '../components/wine_match/ReferenceStep';
import type { ScreenProps } from '../navigation/routes';
import { useIsOnline } from '../stores/connectivity';

export function WineMatchScreen({ navigation, route }: ScreenProps<'WineMatch'>) {
  const { scannedWineId, vintage } = route.params ?? {};
  const isOnline = useIsOnline();
  const [reference, setReference] = useState<MatchReference | null>(null);
  const clearReference = () => setReference(null);
  const selectBottle = (wineId?: string) =>
    navigation.setParams({ scannedWineId: wineId, vintage: undefined });

  function renderStep(userId: string) {
    if (!isOnline && !(reference && scannedWineId)) {
      return (
        <Screen title="Wine Match">
          <EmptyState
            scene="offline"
            title={OFFLINE_MESSAGE}
            hint="Wine Match continues as soon as you’re back online."
          />
        </Screen>
      );
    }
    if (!reference) {
      return <ReferenceStep onSelect={setReference} />;
    }
    if (!scannedWineId) {
      return (
        <BottleStep
          reference={reference}
          onChangeReference={clearReference}
          onSelect={selectBottle}
        />
      );
    }
    return (
      <MatchResult
        userId={userId}
        reference={reference}
        wineId={scannedWineId}
        vintage={vintage}
        onChangeReference={clearReference}
        onChangeBottle={selectBottle}
      />
    );
  }

  return (
    <MemberGate title="Wine Match" purpose="use Wine Match">
      {member => renderStep(member.id)}
    </MemberGate>
  );
}
