import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ChatController } from '../../hooks/useSommelierChat';
import { confirmAction } from '../../stores/dialog';
import { IconButton } from '../common/IconButton';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';

export function ChatMenu({ chat }: { chat: ChatController }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openScreen(routeName: 'Guide' | 'SommelierMemory'): void {
    setIsOpen(false);
    navigation.navigate(routeName);
  }

  async function confirmClear(): Promise<void> {
    setIsOpen(false);
    const isConfirmed = await confirmAction({
      title: 'Clear this chat?',
      message: 'All of its messages will be deleted. What the sommelier remembers stays.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) {
      chat.clearMessages();
    }
  }

  return (
    <>
      <IconButton label="Chat menu" icon="ellipsis-horizontal" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Sommelier" onClose={() => setIsOpen(false)}>
          <MenuGroup>
            <MenuRow icon="book-outline" label="Wine guide" onPress={() => openScreen('Guide')} />
            <MenuRow
              icon="bookmark-outline"
              label="What the sommelier remembers"
              onPress={() => openScreen('SommelierMemory')}
            />
            {chat.messages.length > 0 && !chat.isBusy && (
              <MenuRow
                icon="trash-outline"
                label="Clear chat"
                isDestructive
                onPress={confirmClear}
              />
            )}
          </MenuGroup>
        </Sheet>
      )}
    </>
  );
}
