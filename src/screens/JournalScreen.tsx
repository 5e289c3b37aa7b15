import { useFocusEffect } from '@react-navigation/native';
import { MemberGate } from '../components/account/MemberGate';
import { GridSkeleton } from '../components/cellar/RecordGrid';
import { RefusalList } from '../components/cellar/RefusalList';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { QueryView } from '../components/common/QueryView';
import { Screen, ScrollContent } from '../components/common/Screen';
import { JournalGrid } from '../components/journal/JournalGrid';
import { useJournalEntries } from '../hooks/useCellar';
import type { ScreenProps } from '../navigation/routes';
import { requestCellarPull } from '../stores/cellar/cellarStore';

export function JournalScreen({ navigation }: ScreenProps<'Journal'>) {
  const entryQuery = useJournalEntries();
  useFocusEffect(requestCellarPull);
  const logTasting = () => navigation.navigate('WinePicker', { next: 'TastingForm' });
  return (
    <MemberGate title="Journal" purpose="keep a tasting journal">
      {() => (
        <Screen
          title="Journal"
          isScrollable={false}
          action={
            <IconButton
              label="Log a tasting"
              icon="add-circle"
              size={32}
              color="accentText"
              onPress={logTasting}
            />
          }
        >
          {entryQuery.data?.length ? (
            <JournalGrid entries={entryQuery.data} />
          ) : (
            <ScrollContent>
              <RefusalList screen="journal" />
              <QueryView query={entryQuery} skeleton={<GridSkeleton />}>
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
