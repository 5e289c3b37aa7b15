import { useNavigation } from '@react-navigation/native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { EmptyState } from '../common/EmptyState';
import { DataNotice } from './ChatNotices';

/** A chat with no messages. In a narrow window the data notice comes first, so that it is in view. */
export function ChatWelcome() {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  return (
    <>
      {isNarrow && <DataNotice />}
      <EmptyState
        scene="chat"
        title="No question is too simple"
        hint="Ask for a pick, a match for dinner or what a word means. I remember what you love."
        actions={[
          {
            label: 'Browse the wine guide',
            icon: 'book-outline',
            variant: 'plain',
            onPress: () => navigation.navigate('Guide'),
          },
        ]}
      />
      {!isNarrow && <DataNotice />}
    </>
  );
}
