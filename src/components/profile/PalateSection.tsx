import { useNavigation } from '@react-navigation/native';
import { usePalate } from '../../hooks/usePalate';
import { Column } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { PalateCard } from '../quiz/PalateCard';
import { BudgetRow } from './BudgetRow';

export function PalateSection() {
  const navigation = useNavigation();
  const palate = usePalate();
  const openQuiz = () => navigation.navigate('Quiz');
  return (
    <Column gap="sm">
      {palate && <PalateCard palate={palate} isCollapsible />}
      <MenuGroup>
        {palate ? (
          <MenuRow icon="refresh" label="Retake the quiz" onPress={openQuiz} />
        ) : (
          <MenuRow
            icon="sparkles-outline"
            label="Take the quiz"
            detail="Find your wine type in a minute"
            onPress={openQuiz}
          />
        )}
        <BudgetRow />
      </MenuGroup>
    </Column>
  );
}
