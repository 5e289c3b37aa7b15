import { useState } from 'react';
import { MemberGate } from '../components/account/MemberGate';
import { CollectionList } from '../components/cellar/CollectionList';
import { CollectionSheet } from '../components/cellar/CollectionSheet';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { QueryView } from '../components/common/QueryView';
import { Screen } from '../components/common/Screen';
import { useCellarItems } from '../hooks/useCellar';

export function CollectionsScreen() {
  const itemQuery = useCellarItems();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <MemberGate title="Collections" purpose="keep a cellar">
      {member => (
        <Screen
          title="Collections"
          footer={<Button label="New collection" icon="add" onPress={() => setIsCreating(true)} />}
        >
          <AppText color="secondary">
            Group your bottles any way you like: by occasion, by room, or by who they’re for.
          </AppText>
          <QueryView query={itemQuery}>
            {items => <CollectionList userId={member.id} items={items} />}
          </QueryView>
          {isCreating && (
            <CollectionSheet userId={member.id} onClose={() => setIsCreating(false)} />
          )}
        </Screen>
      )}
    </MemberGate>
  );
}
