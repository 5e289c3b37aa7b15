import type { Review } from '@corklight/core/reviews';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';

const HIDDEN_TEXT = {
  title: 'Hidden by a moderator',
  detail: 'Others can’t see it, and it isn’t in the average. Rewrite it to ask for another look.',
};
const AWAITING_APPROVAL_TEXT = {
  title: 'Sent for review',
  detail: 'It stays hidden and out of the average until a moderator approves it.',
};

export function HiddenNotice({ review }: { review: Pick<Review, 'isAwaitingApproval'> }) {
  const { title, detail } = review.isAwaitingApproval ? AWAITING_APPROVAL_TEXT : HIDDEN_TEXT;
  return (
    <Column gap="xs">
      <Row>
        <Icon name="eye-off-outline" color="warning" />
        <AppText variant="label" color="warning">
          {title}
        </AppText>
      </Row>
      <AppText variant="small">{detail}</AppText>
    </Column>
  );
}
