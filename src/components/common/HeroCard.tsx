import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { Gradient } from './Gradient';
import { Column, Row } from './Layout';

interface HeroCardProps {
  children: ReactNode;
  /** Drawn to the right of `children`. */
  art?: ReactNode;
  /** The main button, below the text and the art. */
  action?: ReactNode;
}

/** The dark card with a violet wash that leads a screen. */
export function HeroCard({ children, art, action }: HeroCardProps) {
  return (
    <View style={[surfaceStyles.card, styles.card]}>
      <Gradient from="topRight" color="accent" opacity={0.3} />
      <Row>
        <Column isFlexible gap="sm">
          {children}
        </Column>
        {art ? <View style={styles.art}>{art}</View> : null}
      </Row>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.gutter, borderRadius: radii.sheet, overflow: 'hidden' },
  art: { width: '38%', alignItems: 'center' },
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
});
