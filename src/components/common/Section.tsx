import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/scales';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface SectionProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, subtitle, action, children }: SectionProps) {
  return (
    <Column gap="md">
      <Column>
        <Row isSpread style={styles.titleRow}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {action ? <View style={styles.action}>{action}</View> : null}
        </Row>
        {subtitle ? <AppText variant="small">{subtitle}</AppText> : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The action's touch target extends over the subtitle and into the gutter, and takes no height.
  titleRow: { zIndex: 1 },
  action: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
