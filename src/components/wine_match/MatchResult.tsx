import { getMatchId } from '@corklight/core/savedMatch';
import { calculateMatchScore } from '@corklight/core/taste';
import { gradeCloseness, writeVerdict } from '@corklight/core/verdict';
import { formatWineTitle } from '@corklight/core/wine';
import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useWineById } from '../../hooks/useWines';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { Column, Row } from '../common/Layout';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { MatchRing } from '../taste/MatchRing';
import { MatchActions } from './MatchActions';
import { getReferenceTitle, type MatchReference } from './matchReference';
import { MatchSide } from './MatchSide';
import { PairedBars } from './PairedBars';

interface MatchResultProps {
  userId: string;
  reference: MatchReference;
  wineId: string;
  vintage?: string;
  savedMatch?: { pairId: string; score: number };
  onChangeReference(): void;
  onChangeBottle(): void;
}

export function MatchResult({
  userId,
  reference,
  wineId,
  vintage,
  savedMatch,
  onChangeReference,
  onChangeBottle,
}: MatchResultProps) {
  const isNarrow = useIsNarrowWindow();
  const wineQuery = useWineById(wineId);
  const wine = wineQuery.data;
  if (!wine) {
    return (
      <Screen title="Wine Match">
        <QueryView query={wineQuery}>
          {() => (
            <EmptyState
              scene="search"
              title="Wine not found"
              hint="It isn’t in the catalog."
              actions={[{ label: 'Pick another bottle', onPress: onChangeBottle }]}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  const score = calculateMatchScore(reference.taste, wine);
  const match = {
    userId,
    favoriteWineId: reference.wine?.id ?? null,
    scannedWineId: wineId,
    score,
  };
  const pairId = getMatchId(match);
  const savedScore = savedMatch?.pairId === pairId ? savedMatch.score : null;
  return (
    <Screen
      title="Wine Match"
      footer={
        <MatchActions
          key={pairId}
          match={match}
          wasSaved={savedScore === score}
          vintage={vintage}
        />
      }
    >
      <Row gap="lg" style={isNarrow && styles.stacked}>
        <MatchRing score={score} size="large" grade={gradeCloseness(reference.taste, wine)} />
        <AppText variant="heading" isCentered={isNarrow}>
          {writeVerdict(
            reference.wine ?? reference.taste,
            wine,
            reference.wine ? 'your favorite' : 'your usual taste',
          )}
        </AppText>
      </Row>
      {savedScore !== null && savedScore !== score && (
        <AppText variant="small">It was {savedScore}% when you saved it.</AppText>
      )}
      <Column gap="md">
        <Row gap="md" style={styles.sides}>
          <MatchSide
            caption={reference.wine ? 'Your favorite' : 'Compared with'}
            title={getReferenceTitle(reference)}
            wine={reference.wine}
            onChange={onChangeReference}
          />
          <MatchSide
            caption="This bottle"
            title={formatWineTitle(wine)}
            wine={wine}
            onChange={onChangeBottle}
          />
        </Row>
        <PairedBars
          referenceName={reference.wine ? 'your favorite' : 'your palate'}
          reference={reference.taste}
          wine={wine}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column' },
  sides: { alignItems: 'stretch' },
});
