import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';

interface StepHeadingProps {
  stepNumber: number;
  title: string;
  isActive?: boolean;
  action?: ReactNode;
}

export function StepHeading({ stepNumber, title, isActive, action }: StepHeadingProps) {
  return (
    <Row gap="md" style={styles.row}>
      <View style={[styles.number, isActive && styles.activeNumber]}>
        <AppText variant="label" maxFontSizeMultiplier={1.3}>
          {stepNumber}
        </AppText>
      </View>
      <Column isFlexible>
        <AppText role="heading" variant={isActive ? 'strong' : 'small'} numberOfLines={2}>
          {title}
        </AppText>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  number: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  activeNumber: { backgroundColor: colors.accent },
});
