import type { QuizPicture } from '@corklight/core/quiz/pictures';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { AnswerArt } from '../art/answers/AnswerArt';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { Touchable } from '../common/Touchable';

export interface Answer {
  label: string;
  detail: string;
  picture?: QuizPicture;
}

interface AnswerCardProps {
  answer: Answer;
  isSelected: boolean;
  onPress(): void;
}

export function AnswerCard({
  answer: { label, detail, picture },
  isSelected,
  onPress,
}: AnswerCardProps) {
  return (
    <Touchable
      label={`${label}. ${detail}`}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[surfaceStyles[isSelected ? 'selected' : 'card'], styles.card]}
    >
      {picture && <AnswerArt picture={picture} />}
      <Column isFlexible>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="small">{detail}</AppText>
      </Column>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accentText' : 'fieldBorder'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
