import { useState } from 'react';
import { MemberGate } from '../components/account/MemberGate';
import { CollectionList } from '../components/cellar/CollectionList';
import { CollectionSheet } from '../components/cellar/CollectionSheet';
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
          footer={
            itemQuery.data && (
              <Button label="New collection" icon="add" onPress={() => setIsCreating(true)} />
            )
          }
        >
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
