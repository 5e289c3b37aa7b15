import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { radii, spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { Gradient } from './Gradient';
import { Column, Row } from './Layout';

interface HeroCardProps {
  children: ReactNode;
  /** Drawn at the right, unless a narrow window or large text needs the space. */
  art?: ReactNode;
  /** The main button, below `children`. */
  action?: ReactNode;
}

/** The dark card with a violet wash that leads a screen. */
export function HeroCard({ children, art, action }: HeroCardProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={[surfaceStyles.card, styles.card]}>
      <Gradient from="topRight" color="accent" opacity={0.3} />
      <Row gap="xs">
        <Column isFlexible gap="sm">
          {children}
          {action ? <View style={styles.action}>{action}</View> : null}
        </Column>
        {art && !isNarrow ? <View style={styles.art}>{art}</View> : null}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, borderRadius: radii.sheet, overflow: 'hidden' },
  art: { width: '48%', marginRight: -spacing.md, alignItems: 'center' },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.xs },
});
