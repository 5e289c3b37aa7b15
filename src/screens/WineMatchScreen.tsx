import { OFFLINE_MESSAGE } from '@corklight/core/errors';
import { MemberGate } from '../components/account/MemberGate';
import { EmptyState } from '../components/common/EmptyState';
import { QueryView } from '../components/common/QueryView';
import { Screen } from '../components/common/Screen';
import { BottleStep } from '../components/wine_match/BottleStep';
import { useMatchReference } from '../components/wine_match/matchReference';
import { MatchResult } from '../components/wine_match/MatchResult';
import { ReferenceStep } from '../components/wine_match/ReferenceStep';
import type { ScreenProps } from '../navigation/routes';
import { useIsOnline } from '../stores/connectivity';

export function WineMatchScreen({ navigation, route }: ScreenProps<'WineMatch'>) {
  const { favoriteWineId, scannedWineId, vintage, savedMatch } = route.params ?? {};
  const isOnline = useIsOnline();
  const referenceQuery = useMatchReference(favoriteWineId);
  const reference = referenceQuery.data;
  const selectReference = (wineId?: string | null) =>
    navigation.setParams({ favoriteWineId: wineId });
  const selectBottle = (wineId?: string, bottleVintage?: string) =>
    navigation.setParams({ scannedWineId: wineId, vintage: bottleVintage });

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
    if (reference === undefined) {
      return (
        <Screen title="Wine Match">
          <QueryView query={referenceQuery}>{() => null}</QueryView>
        </Screen>
      );
    }
    if (reference === null) {
      return <ReferenceStep onSelect={selectReference} />;
    }
    if (!scannedWineId) {
      return (
        <BottleStep
          reference={reference}
          onChangeReference={selectReference}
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
        savedMatch={savedMatch}
        onChangeReference={selectReference}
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
