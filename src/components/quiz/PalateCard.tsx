import type { Palate } from '@corklight/core/palate';
import { PALATE_STYLES } from '@corklight/core/quiz/palateStyles';
import { TASTE_AXES } from '@corklight/core/taste';
import { TASTE_VOCABULARY } from '@corklight/core/tasteVocabulary';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, Column, Row } from '../common/Layout';
import { TasteRadar } from '../taste/TasteRadar';

function TasteValues({ palate }: { palate: Palate }) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Row isWrapping>
      {TASTE_AXES.map(axis => (
        <Column key={axis} accessible style={[styles.value, isNarrow && styles.halfWidth]}>
          <AppText variant="caption">{TASTE_VOCABULARY[axis].label}</AppText>
          <AppText variant="heading">{palate[axis].toFixed(1)}</AppText>
        </Column>
      ))}
    </Row>
  );
}

/** The wine type and the four taste targets. A collapsible card starts without its chart. */
export function PalateCard({
  palate,
  isCollapsible = false,
}: {
  palate: Palate;
  isCollapsible?: boolean;
}) {
  const [isExpanded, setIsExpanded] = useState(!isCollapsible);
  const { label, description } = PALATE_STYLES[palate.wineType];
  return (
    <Card gap="xs" style={isCollapsible && styles.collapsible}>
      <Column gap="xs" role="group" aria-label="Your palate">
        <AppText variant="label" color="secondary" isCentered>
          Your wine type
        </AppText>
        <AppText role="heading" variant="display" isCentered>
          {label}
        </AppText>
        <AppText variant="small" isCentered style={styles.description}>
          {description}
        </AppText>
        {isExpanded ? <TasteRadar taste={palate} /> : <TasteValues palate={palate} />}
      </Column>
      {isCollapsible && (
        <Button
          label={isExpanded ? 'Hide chart' : 'Show chart'}
          variant="plain"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  collapsible: { paddingBottom: 0 },
  description: { paddingBottom: spacing.md },
  value: { flexGrow: 1, minWidth: '22%', alignItems: 'center' },
  halfWidth: { minWidth: '45%' },
});
