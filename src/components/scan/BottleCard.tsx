import { appendVintage } from '@corklight/core/vintage';
import type { WineSummary } from '@corklight/core/wine';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useMatchScore } from '../../hooks/usePalate';
import { useVerdict } from '../../hooks/useVerdict';
import { spacing } from '../../theme/scales';
import { joinDetails } from '../../utils/joinDetails';
import { OwnRecordSummary } from '../advice/OwnRecordSummary';
import { WineBadgeRows } from '../advice/WineBadgeRows';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Card, Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { getWineHeading } from '../wine/wineHeading';
import { getWineAccessibleLabel } from '../wine/WineRow';

interface BottleCardProps {
  wine: WineSummary;
  onPress(): void;
  picture?: ReactNode;
  /** Replaces the origin on the second line. */
  detail?: string;
  /** A control in place of the chevron. */
  action?: ReactNode;
  children?: ReactNode;
}

/** A scanned wine's name and verdict, above the member's own record of it. */
export function BottleSummary({
  wine,
  onPress,
  picture,
  detail,
  action,
  children,
}: BottleCardProps) {
  const verdict = useVerdict(wine);
  const matchScore = useMatchScore(wine);
  const { title, subtitle } = getWineHeading(wine);
  const areBadgesBelow = useIsNarrowWindow() || Boolean(action);
  const secondLine = detail ?? subtitle;
  const badges = <WineBadgeRows wine={wine} verdict={verdict} matchScore={matchScore} />;
  return (
    <Column gap="sm">
      <Row gap="xs">
        <Touchable
          label={joinDetails(getWineAccessibleLabel(wine, matchScore, verdict), detail)}
          onPress={onPress}
          style={styles.link}
        >
          {picture}
          <Column isFlexible gap="xs">
            <AppText variant="strong">{appendVintage(title, wine)}</AppText>
            {secondLine !== '' && <AppText variant="small">{secondLine}</AppText>}
            {!areBadgesBelow && badges}
          </Column>
          {!action && !picture && <Icon name="chevron-forward" size={18} color="hint" />}
        </Touchable>
        {action}
      </Row>
      {areBadgesBelow && badges}
      <OwnRecordSummary wineId={wine.id} />
      {children}
    </Column>
  );
}

export function BottleCard(props: BottleCardProps) {
  return (
    <Card style={styles.card}>
      <BottleSummary {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
