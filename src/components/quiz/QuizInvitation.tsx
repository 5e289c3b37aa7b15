import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../common/EmptyState';

/** The empty state of anything that needs a palate. */
export function QuizInvitation() {
  const navigation = useNavigation();
  return (
    <EmptyState
      scene="quiz"
      title="Tell us what you like"
      hint="Eight quick questions about coffee, fruit and dinner, with no wine words."
      actions={[{ label: 'Take the quiz', onPress: () => navigation.navigate('Quiz') }]}
    />
  );
}
