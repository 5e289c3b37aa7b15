import type { QuizOption } from '@corklight/core/quiz/questions';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { Touchable } from '../common/Touchable';

interface AnswerCardProps {
  option: QuizOption;
  isSelected: boolean;
  onPress(): void;
}

export function AnswerCard({ option, isSelected, onPress }: AnswerCardProps) {
  return (
    <Touchable
      label={`${option.label}. ${option.detail}`}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <AppText variant="display" allowFontScaling={false}>
        {option.emoji}
      </AppText>
      <Column isFlexible>
        <AppText variant="strong">{option.label}</AppText>
        <AppText variant="small">{option.detail}</AppText>
      </Column>
      {isSelected && <Icon name="checkmark-circle" size={24} color="accentText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentGraphic, backgroundColor: colors.selectedCard },
});
