import {
  DISLIKE_REASON_LABELS,
  DISLIKE_REASONS,
  type DislikeReason,
} from '@corklight/core/advice/dislikeReasons';
import { suggestFlavors } from '@corklight/core/cellar/flavorChoices';
import { MAX_FLAVOR_COUNT } from '@corklight/core/cellar/records';
import type { WineSummary } from '@corklight/core/wine';
import union from 'lodash/union';
import upperFirst from 'lodash/upperFirst';
import xor from 'lodash/xor';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Pill } from '../common/Pill';

interface DislikeReasonChipsProps {
  value: DislikeReason | null;
  onChange(reason: DislikeReason | null): void;
}

export function DislikeReasonChips({ value, onChange }: DislikeReasonChipsProps) {
  return (
    <Column gap="xs" style={styles.question}>
      <AppText variant="label" isCentered>
        What put you off?
      </AppText>
      <AppText variant="caption" isCentered>
        Optional. It helps us steer you away from wines like it.
      </AppText>
      <Row isWrapping style={[styles.chips, styles.centered]}>
        {DISLIKE_REASONS.map(reason => (
          <Pill
            key={reason}
            label={DISLIKE_REASON_LABELS[reason]}
            role="checkbox"
            isSelected={reason === value}
            onPress={() => onChange(reason === value ? null : reason)}
          />
        ))}
      </Row>
    </Column>
  );
}

interface FlavorChipsProps {
  wine: WineSummary;
  value: string[];
  onChange(flavors: string[]): void;
}

export function FlavorChips({ wine, value, onChange }: FlavorChipsProps) {
  // A saved flavor that the style does not suggest keeps its chip after it is cleared.
  const [choices] = useState(() => union(suggestFlavors(wine), value));
  return (
    <Row isWrapping style={styles.chips}>
      {union(choices, value).map(flavor => (
        <Pill
          key={flavor}
          label={upperFirst(flavor)}
          role="checkbox"
          isSelected={value.includes(flavor)}
          onPress={() => onChange(xor(value, [flavor]).slice(-MAX_FLAVOR_COUNT))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  question: {
    marginTop: spacing.sm,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  chips: { rowGap: 0 },
  centered: { justifyContent: 'center' },
});
