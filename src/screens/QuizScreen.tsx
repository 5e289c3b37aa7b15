import { QUIZ_QUESTIONS, type QuizOption } from '@corklight/core/quiz/questions';
import { scoreQuiz } from '@corklight/core/quiz/scoreQuiz';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { AppText } from '../components/common/AppText';
import { FadeIn } from '../components/common/FadeIn';
import { Column } from '../components/common/Layout';
import { ProgressBar } from '../components/common/ProgressBar';
import { Screen } from '../components/common/Screen';
import { SubmitButton } from '../components/common/SubmitButton';
import { AnswerCard } from '../components/quiz/AnswerCard';
import { getDevice } from '../device/deviceRegistry';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { ScreenProps } from '../navigation/routes';
import { storeQuizResult } from '../stores/account';

export function QuizScreen({ navigation }: ScreenProps<'Quiz'>) {
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<Record<number, QuizOption>>({});
  const saveResult = useMutation({
    mutationFn: () => storeQuizResult(scoreQuiz(Object.values(answers))),
    onSuccess: () => navigation.replace('QuizResult'),
  });
  const question = QUIZ_QUESTIONS[questionIndex];
  const isLastQuestion = questionIndex === QUIZ_QUESTIONS.length - 1;
  useAnnouncement(question?.prompt);

  function selectAnswer(option: QuizOption): void {
    getDevice().playHaptic('selection');
    setAnswers({ ...answers, [questionIndex]: option });
  }

  return (
    <Screen
      title={`Question ${questionIndex + 1} of ${QUIZ_QUESTIONS.length}`}
      onBack={questionIndex > 0 ? () => setQuestionIndex(questionIndex - 1) : undefined}
      footer={
        <SubmitButton
          label={isLastQuestion ? 'See my result' : 'Next'}
          isDisabled={!answers[questionIndex]}
          mutation={saveResult}
          onPress={isLastQuestion ? saveResult.mutate : () => setQuestionIndex(questionIndex + 1)}
        />
      }
    >
      <ProgressBar label="Quiz progress" value={questionIndex + 1} max={QUIZ_QUESTIONS.length} />
      <AppText role="heading" variant="title">
        {question?.prompt}
      </AppText>
      <FadeIn key={questionIndex}>
        <Column role="radiogroup" aria-label={question?.prompt} gap="md">
          {question?.options.map(option => (
            <AnswerCard
              key={option.label}
              option={option}
              isSelected={answers[questionIndex] === option}
              onPress={() => selectAnswer(option)}
            />
          ))}
        </Column>
      </FadeIn>
    </Screen>
  );
}
