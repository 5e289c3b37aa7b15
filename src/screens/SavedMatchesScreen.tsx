import { savedMatchSchema } from '@corklight/core/savedMatch';
import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';
import { MemberGate } from '../components/account/MemberGate';
import { EmptyState } from '../components/common/EmptyState';
import { QueryList } from '../components/common/QueryList';
import { Screen } from '../components/common/Screen';
import { SavedMatchRow } from '../components/wine_match/SavedMatchRow';
import { useHistory } from '../hooks/useHistory';
import { useWineSummaries } from '../hooks/useWines';

function SavedMatches({ userId }: { userId: string }) {
  const navigation = useNavigation();
  const matches = useHistory('matches', savedMatchSchema, userId);
  const wines = useWineSummaries(
    uniq(compact(matches.data?.flatMap(match => [match.scannedWineId, match.favoriteWineId]))),
  );
  const winesById = keyBy(wines.data, 'id');
  const isWaitingForWines = Boolean(matches.data?.length) && !wines.data?.length;
  return (
    <QueryList
      query={isWaitingForWines ? { ...wines, data: undefined } : matches}
      hasDividers
      renderItem={match => <SavedMatchRow match={match} winesById={winesById} />}
      emptyState={
        <EmptyState
          icon="git-compare"
          title="No saved matches yet"
          hint="Compare a bottle with a wine you love, then save the result."
          actions={[
            { label: 'Start a Wine Match', onPress: () => navigation.navigate('WineMatch') },
          ]}
        />
      }
    />
  );
}

export function SavedMatchesScreen() {
  return (
    <MemberGate title="Saved matches" purpose="use Wine Match">
      {member => (
        <Screen title="Saved matches" isScrollable={false}>
          <SavedMatches userId={member.id} />
        </Screen>
      )}
    </MemberGate>
  );
}
