import { useNavigation } from '@react-navigation/native';
import { usePalate } from '../../hooks/usePalate';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { PalateCard } from '../quiz/PalateCard';

export function PalateSection() {
  const navigation = useNavigation();
  const palate = usePalate();
  const openQuiz = () => navigation.navigate('Quiz');
  if (!palate) {
    return (
      <MenuGroup>
        <MenuRow
          icon="sparkles-outline"
          label="Take the quiz"
          detail="Find your wine type in a minute"
          onPress={openQuiz}
        />
      </MenuGroup>
    );
  }
  return (
    <Column gap="sm">
      <PalateCard palate={palate} />
      <Button label="Retake the quiz" variant="secondary" icon="refresh" onPress={openQuiz} />
    </Column>
  );
}
