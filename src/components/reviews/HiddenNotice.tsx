import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

export function HiddenNotice() {
  return (
    <Row>
      <Icon name="eye-off-outline" color="warning" />
      <AppText variant="small" color="warning">
        Hidden by a moderator. Other members can’t see this review, and it isn’t in the average.
      </AppText>
    </Row>
  );
}
