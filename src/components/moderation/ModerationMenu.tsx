import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';
import { ModeratorRoleSheet } from './ModeratorRoleSheet';

/** The moderator's less frequent tools. Open while mounted. */
export function ModerationMenu({ onClose }: { onClose(): void }) {
  const navigation = useNavigation();
  const [isChangingRole, setIsChangingRole] = useState(false);

  function openScreen(route: 'SuspendedMembers' | 'ModerationLog'): void {
    onClose();
    navigation.navigate(route);
  }

  if (isChangingRole) {
    return <ModeratorRoleSheet onClose={onClose} />;
  }
  return (
    <Sheet title="More tools" onClose={onClose}>
      <MenuGroup>
        <MenuRow
          label="Suspensions"
          icon="ban-outline"
          onPress={() => openScreen('SuspendedMembers')}
        />
        <MenuRow
          label="Action log"
          icon="time-outline"
          onPress={() => openScreen('ModerationLog')}
        />
        <MenuRow
          label="Change a role"
          icon="person-add-outline"
          onPress={() => setIsChangingRole(true)}
        />
      </MenuGroup>
    </Sheet>
  );
}
