import { MemberGate } from '../components/account/MemberGate';
import { CellarSummary } from '../components/cellar/CellarSummary';
import { EmptyState } from '../components/common/EmptyState';
import { QueryView } from '../components/common/QueryView';
import { Screen } from '../components/common/Screen';
import { useCellarItems } from '../hooks/useCellar';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Summary';

export function CellarSummaryScreen({ navigation }: ScreenProps<'CellarSummary'>) {
  const itemQuery = useCellarItems();
  const addBottle = () => navigation.navigate('WinePicker', { next: 'BottleForm' });
  return (
    <MemberGate title={TITLE} purpose="keep a cellar">
      {() => (
        <Screen title={TITLE}>
          <QueryView query={itemQuery}>
            {items =>
              items.length > 0 ? (
                <CellarSummary items={items} />
              ) : (
                <EmptyState
                  scene="cellar"
                  title="Nothing to count yet"
                  hint="Add a bottle to see your cellar by type, country and when to drink."
                  actions={[{ label: 'Find a wine', onPress: addBottle }]}
                />
              )
            }
          </QueryView>
        </Screen>
      )}
    </MemberGate>
  );
}
