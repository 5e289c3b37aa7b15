import { Screen } from '../components/common/Screen';
import { PickList } from '../components/discover/PickList';
import { QuizInvitation } from '../components/quiz/QuizInvitation';
import { usePalate } from '../hooks/usePalate';

export function PicksScreen() {
  const palate = usePalate();
  return <Screen title="Picks for you">{palate ? <PickList /> : <QuizInvitation />}</Screen>;
}
