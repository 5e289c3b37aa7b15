import type { Verdict } from '@corklight/core/advice/judgeWine';
import { formatWinePrice, type PriceRange } from '@corklight/core/advice/price';
import type { WineSummary } from '@corklight/core/wine';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/scales';
import { Badge } from '../common/Badge';
import { Column, Row } from '../common/Layout';
import { MatchCaption } from '../taste/MatchCaption';
import { RatingSummary } from '../wine/RatingSummary';
import { WineTypeBadge } from '../wine/WineBadges';
import { VerdictBadge } from './VerdictBadge';

interface WineBadgeRowsProps {
  wine: WineSummary;
  verdict?: Verdict | null;
  matchScore?: number | null;
  priceRange?: PriceRange | null;
}

/** A wine's type, price and stars on one line, and its verdict and match on the next. */
export function WineBadgeRows({
  wine,
  verdict = null,
  matchScore = null,
  priceRange,
}: WineBadgeRowsProps) {
  return (
    <Column gap="xs">
      <Row isWrapping style={styles.row}>
        <WineTypeBadge type={wine.type} />
        <Badge label={formatWinePrice(wine, priceRange)} />
        {wine.ratingCount > 0 && (
          <RatingSummary average={wine.ratingAvg} count={wine.ratingCount} />
        )}
      </Row>
      {(verdict !== null || matchScore !== null) && (
        <Row isWrapping style={styles.row}>
          {verdict && <VerdictBadge verdict={verdict} />}
          {matchScore !== null && <MatchCaption score={matchScore} />}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 6, rowGap: spacing.xs },
});
