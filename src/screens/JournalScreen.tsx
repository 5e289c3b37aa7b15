import { useFocusEffect } from '@react-navigation/native';
import { MemberGate } from '../components/account/MemberGate';
import { useColumnCount } from '../components/cellar/RecordGrid';
import { RecordSkeleton } from '../components/cellar/RecordSkeleton';
import { RefusalList } from '../components/cellar/RefusalList';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { QueryView } from '../components/common/QueryView';
import { Screen, ScrollContent } from '../components/common/Screen';
import { JournalGrid } from '../components/journal/JournalGrid';
import { TastingDrafts } from '../components/journal/TastingDrafts';
import { TASTING_TILE_HEIGHT } from '../components/journal/TastingTile';
import { useJournalEntries } from '../hooks/useCellar';
import type { ScreenProps } from '../navigation/routes';
import { requestCellarPull } from '../stores/cellar/cellarStore';

export function JournalScreen({ navigation }: ScreenProps<'Journal'>) {
  const entryQuery = useJournalEntries();
  const columnCount = useColumnCount();
  useFocusEffect(requestCellarPull);
  const logTasting = () => navigation.navigate('WinePicker', { next: 'TastingForm' });
  return (
    <MemberGate title="Journal" purpose="keep a tasting journal">
      {member => (
        <Screen
          title="Journal"
          isScrollable={false}
          action={
            <IconButton
              label="Log a tasting"
              icon="add"
              variant={entryQuery.data?.length ? 'primary' : 'round'}
              onPress={logTasting}
            />
          }
        >
          {entryQuery.data?.length ? (
            <JournalGrid userId={member.id} entries={entryQuery.data} />
          ) : (
            <ScrollContent>
              <RefusalList screen="journal" />
              <TastingDrafts userId={member.id} />
              <QueryView
                query={entryQuery}
                skeleton={
                  <RecordSkeleton
                    screen="journal"
                    gridColumnCount={columnCount}
                    tileHeight={TASTING_TILE_HEIGHT}
                  />
                }
              >
                {() => (
                  <EmptyState
                    scene="journal"
                    title="No tastings yet"
                    hint="Give a wine some stars. The ones you love shape your picks."
                    actions={[{ label: 'Log your first tasting', onPress: logTasting }]}
                  />
                )}
              </QueryView>
            </ScrollContent>
          )}
        </Screen>
      )}
    </MemberGate>
  );
}
