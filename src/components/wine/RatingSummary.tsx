import { formatCount } from '@corklight/core/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

export function describeRating(average: number, count: number): string {
  return count === 0
    ? 'No ratings yet'
    : `Rated ${average.toFixed(1)} of 5 in ${formatCount(count, 'review')}`;
}

export function RatingSummary({ average, count }: { average: number; count: number }) {
  if (count === 0) {
    return <AppText variant="caption">{describeRating(average, count)}</AppText>;
  }
  return (
    <Row gap="xs" accessible role="img" aria-label={describeRating(average, count)}>
      <Icon name="star" size={14} color="star" />
      <AppText variant="label">{average.toFixed(1)}</AppText>
      <AppText variant="caption">({count.toLocaleString('en-US')})</AppText>
    </Row>
  );
}
