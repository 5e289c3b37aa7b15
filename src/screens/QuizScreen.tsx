import { QUIZ_QUESTIONS, type QuizOption } from '@corklight/core/quiz/questions';
import { scoreQuiz } from '@corklight/core/quiz/scoreQuiz';
import { useState } from 'react';
import { Button } from '../components/common/Button';
import { ProgressBar } from '../components/common/ProgressBar';
import { Screen, ScrollContent, Toolbar } from '../components/common/Screen';
import { BOTTLE_BUDGETS, BUDGET_PROMPT } from '../components/quiz/budgetOptions';
import { QuizStep } from '../components/quiz/QuizStep';
import { useBudget } from '../hooks/usePalate';
import type { ScreenProps } from '../navigation/routes';
import { storePreferences } from '../stores/preferences';

const QUESTION_COUNT = QUIZ_QUESTIONS.length;
const STEP_COUNT = QUESTION_COUNT + 1;

/** The eight questions, and then the optional budget. */
export function QuizScreen({ navigation }: ScreenProps<'Quiz'>) {
  const savedBudgetUsd = useBudget();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState<Record<number, QuizOption>>({});
  const [budgetUsd, setBudgetUsd] = useState(savedBudgetUsd);
  const question = QUIZ_QUESTIONS.at(stepIndex);

  function saveResult(): void {
    const palate = scoreQuiz(Object.values(answers));
    storePreferences(budgetUsd === savedBudgetUsd ? { palate } : { palate, budgetUsd });
    navigation.replace('QuizResult');
  }

  return (
    <Screen
      title={question ? `Question ${stepIndex + 1} of ${QUESTION_COUNT}` : 'Your budget'}
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
      isScrollable={false}
      footer={
        <Button
          label={question ? 'Next' : 'See my result'}
          isDisabled={question && !answers[stepIndex]}
          onPress={question ? () => setStepIndex(stepIndex + 1) : saveResult}
        />
      }
    >
      <Toolbar>
        <ProgressBar label="Quiz progress" value={stepIndex + 1} max={STEP_COUNT} />
      </Toolbar>
      {/* Each step starts at the top. */}
      <ScrollContent key={stepIndex}>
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
      </ScrollContent>
    </Screen>
  );
}
