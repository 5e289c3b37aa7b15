import type { JournalEntry } from '@corklight/core/cellar/journalEntries';
import { useNavigation } from '@react-navigation/native';
import { useTastingLesson } from '../../hooks/useTastingLesson';
import { MenuGroup, MenuRow } from '../common/MenuRow';

export function LessonCard({ tasting, wine }: Pick<JournalEntry, 'tasting' | 'wine'>) {
  const navigation = useNavigation();
  const { styleId, title, text } = useTastingLesson(wine, tasting.createdAt);
  return (
    <MenuGroup>
      <MenuRow
        icon="bulb-outline"
        label={title}
        detail={text}
        onPress={() => navigation.navigate('Style', { styleId })}
      />
    </MenuGroup>
  );
}
