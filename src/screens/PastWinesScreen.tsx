import { MemberGate } from '../components/account/MemberGate';
import { EmptyState } from '../components/common/EmptyState';
import { QueryList } from '../components/common/QueryList';
import { Screen } from '../components/common/Screen';
import { PastWineCard } from '../components/transfer/PastWineCard';
import { usePastWines } from '../hooks/useCellar';
import { useOpenCellar } from '../hooks/useOpenCellar';

const TITLE = 'Past wines';

export function PastWinesScreen() {
  const openCellar = useOpenCellar();
  const pastWines = usePastWines();
  return (
    <MemberGate title={TITLE} purpose="see the wines you’ve finished">
      {() => (
        <Screen title={TITLE} isScrollable={false}>
          <QueryList
            query={pastWines}
            renderItem={pastWine => <PastWineCard {...pastWine} />}
            emptyState={
              <EmptyState
                icon="time-outline"
                title="No past wines yet"
                hint="When you drink your last bottle of a wine, you’ll find it here with your note."
                actions={[{ label: 'Open my cellar', onPress: () => openCellar({}) }]}
              />
            }
          />
        </Screen>
      )}
    </MemberGate>
  );
}
