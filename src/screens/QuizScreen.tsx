import { QUIZ_QUESTIONS, type QuizOption } from '@corklight/core/quiz/questions';
import { scoreQuiz } from '@corklight/core/quiz/scoreQuiz';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ProgressBar } from '../components/common/ProgressBar';
import { Screen } from '../components/common/Screen';
import { SubmitButton } from '../components/common/SubmitButton';
import { BOTTLE_BUDGETS, BUDGET_PROMPT } from '../components/quiz/budgetOptions';
import { QuizStep } from '../components/quiz/QuizStep';
import { useBudget } from '../hooks/usePalate';
import type { ScreenProps } from '../navigation/routes';
import { storeBudget, storeQuizResult } from '../stores/account';

const QUESTION_COUNT = QUIZ_QUESTIONS.length;

/** The eight questions, and then the optional budget. */
export function QuizScreen({ navigation }: ScreenProps<'Quiz'>) {
  const savedBudgetUsd = useBudget();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState<Record<number, QuizOption>>({});
  const [budgetUsd, setBudgetUsd] = useState(savedBudgetUsd);
  const saveResult = useMutation({
    mutationFn: async () => {
      // The budget is saved first, so that the first picks already keep to it.
      if (budgetUsd !== savedBudgetUsd) {
        await storeBudget(budgetUsd);
      }
      await storeQuizResult(scoreQuiz(Object.values(answers)));
    },
    onSuccess: () => navigation.replace('QuizResult'),
  });
  const question = QUIZ_QUESTIONS.at(stepIndex);

  return (
    <Screen
      title={question ? `Question ${stepIndex + 1} of ${QUESTION_COUNT}` : 'Your budget'}
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
      footer={
        <SubmitButton
          label={question ? 'Next' : 'See my result'}
          isDisabled={question && !answers[stepIndex]}
          mutation={saveResult}
          onPress={question ? () => setStepIndex(stepIndex + 1) : saveResult.mutate}
        />
      }
    >
      <ProgressBar
        label="Quiz progress"
        value={Math.min(stepIndex + 1, QUESTION_COUNT)}
        max={QUESTION_COUNT}
      />
      {question ? (
        <QuizStep
          prompt={question.prompt}
          options={question.options}
          selectedOption={answers[stepIndex]}
          onSelect={option => setAnswers({ ...answers, [stepIndex]: option })}
        />
      ) : (
        <QuizStep
          prompt={BUDGET_PROMPT}
          hint="Optional. Your picks keep to it, and you can change it in Profile."
          options={BOTTLE_BUDGETS}
          selectedOption={BOTTLE_BUDGETS.find(({ value }) => value === budgetUsd)}
          onSelect={({ value }) => setBudgetUsd(value)}
        />
      )}
    </Screen>
  );
}
