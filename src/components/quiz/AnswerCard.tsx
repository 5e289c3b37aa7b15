import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { Touchable } from '../common/Touchable';

export interface Answer {
  label: string;
  detail: string;
  emoji?: string;
}

interface AnswerCardProps {
  answer: Answer;
  isSelected: boolean;
  onPress(): void;
}

export function AnswerCard({
  answer: { label, detail, emoji },
  isSelected,
  onPress,
}: AnswerCardProps) {
  return (
    <Touchable
      label={`${label}. ${detail}`}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        surfaceStyles[isSelected ? 'selected' : 'card'],
        styles.card,
        !emoji && styles.compact,
      ]}
    >
      {emoji ? (
        <AppText variant="display" allowFontScaling={false}>
          {emoji}
        </AppText>
      ) : null}
      <Column isFlexible>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="small">{detail}</AppText>
      </Column>
      {isSelected && <Icon name="checkmark-circle" size={24} color="accentText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  compact: { paddingVertical: spacing.md },
});
