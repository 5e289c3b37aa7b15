import { COLUMN_MEANING_LABELS, COLUMN_MEANINGS } from '@corklight/core/transfer/columnMeanings';
import type { PreviewColumn } from '@corklight/core/transfer/imports';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { OptionSheet } from '../common/OptionSheet';
import { Screen } from '../common/Screen';
import { Touchable } from '../common/Touchable';
import type { AnswerProps } from './PreviewQuestions';

const MEANING_OPTIONS = COLUMN_MEANINGS.map(value => ({
  value,
  label: COLUMN_MEANING_LABELS[value],
}));
const GUESS_LABEL = 'Our guess';

function ColumnCard({ column, onPress }: { column: PreviewColumn; onPress(): void }) {
  const { header, samples, meaning, isInferred } = column;
  const meaningLabel = meaning ? COLUMN_MEANING_LABELS[meaning] : 'Read automatically';
  const isGuess = isInferred && meaning !== 'ignored';
  const color = meaning === 'ignored' ? 'secondary' : 'accentText';
  return (
    <Touchable
      label={joinDetails(`${header}: ${meaningLabel}`, isGuess && GUESS_LABEL, ...samples)}
      onPress={onPress}
      style={[surfaceStyles.card, styles.card]}
    >
      <Row isSpread isWrapping>
        <AppText variant="strong">{header}</AppText>
        {isGuess && <Badge label={GUESS_LABEL} color="warning" />}
      </Row>
      <AppText variant="small" numberOfLines={2}>
        {joinDetails(...samples)}
      </AppText>
      <Row gap="xs">
        <AppText variant="label" color={color}>
          {meaningLabel}
        </AppText>
        <Icon name="chevron-down" size={16} color={color} />
      </Row>
    </Touchable>
  );
}

export function ColumnsStep({
  preview,
  answers,
  onAnswer,
  onClose,
}: AnswerProps & { onClose(): void }) {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const columns = preview.columns.map((column, index) => {
    const meaning = answers.columnMeanings?.[index];
    return meaning ? { ...column, meaning, isInferred: false } : column;
  });
  return (
    <Screen
      title="Your columns"
      onBack={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Column gap="md">
        <AppText>
          Here is each column of your file, with its first values and what we think it holds. Tap
          one to correct it.
        </AppText>
        {columns.map(
          (column, index) =>
            column.samples.length > 0 && (
              <ColumnCard key={index} column={column} onPress={() => setEditedIndex(index)} />
            ),
        )}
      </Column>
      {editedIndex !== null && (
        <OptionSheet
          title={`What’s in “${columns[editedIndex].header}”?`}
          options={sortBy(MEANING_OPTIONS, ({ value }) => value !== columns[editedIndex].meaning)}
          value={columns[editedIndex].meaning}
          onSelect={meaning =>
            meaning &&
            onAnswer({ columnMeanings: { ...answers.columnMeanings, [editedIndex]: meaning } })
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
