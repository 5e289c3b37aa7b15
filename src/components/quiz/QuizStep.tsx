import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getDevice } from '../../device/deviceRegistry';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AppText } from '../common/AppText';
import { FadeIn } from '../common/FadeIn';
import { Column } from '../common/Layout';
import { AnswerCard, type Answer } from './AnswerCard';

interface QuizStepProps<Option> {
  prompt: string;
  hint?: string;
  options: readonly Option[];
  selectedOption: Option | undefined;
  onSelect(option: Option): void;
}

/** One single-choice question. */
export function QuizStep<Option extends Answer>({
  prompt,
  hint,
  options,
  selectedOption,
  onSelect,
}: QuizStepProps<Option>) {
  const isNarrow = useIsNarrowWindow();
  useAnnouncement(prompt);
  return (
    <>
      <Column gap="sm">
        <AppText role="heading" variant={isNarrow ? 'heading' : 'title'}>
          {prompt}
        </AppText>
        {hint ? <AppText variant="small">{hint}</AppText> : null}
      </Column>
      <FadeIn>
        <Column role="radiogroup" aria-label={prompt} gap="md">
          {options.map(option => (
            <AnswerCard
              key={option.label}
              answer={option}
              isSelected={option === selectedOption}
              onPress={() => {
                getDevice().playHaptic('selection');
                onSelect(option);
              }}
            />
          ))}
        </Column>
      </FadeIn>
    </>
  );
}
