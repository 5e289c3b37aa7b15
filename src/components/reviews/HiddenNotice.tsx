import type { Review } from '@corklight/core/reviews';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

export function HiddenNotice({ review }: { review: Pick<Review, 'isAwaitingApproval'> }) {
  return (
    <Row>
      <Icon name="eye-off-outline" color="warning" />
      <AppText variant="small" color="warning">
        {review.isAwaitingApproval
          ? 'Sent for review. It stays hidden and out of the average until a moderator approves it.'
          : 'Hidden by a moderator. Others can’t see it, and it isn’t in the average. Rewrite it to ask for another look.'}
      </AppText>
    </Row>
  );
}
