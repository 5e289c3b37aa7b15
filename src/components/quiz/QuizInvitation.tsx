import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../common/EmptyState';

/** The empty state of anything that needs a palate. */
export function QuizInvitation() {
  const navigation = useNavigation();
  return (
    <EmptyState
      scene="quiz"
      title="Tell us what you like first"
      hint="Eight quick questions about coffee, fruit and dinner."
      actions={[{ label: 'Take the quiz', onPress: () => navigation.navigate('Quiz') }]}
    />
  );
}
