import type { WineStyle } from '@corklight/core/knowledge/styles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Card, Row } from '../common/Layout';

/** Renders nothing for a style that holds no surprise. */
export function StyleWarning({ wineStyle }: { wineStyle: WineStyle }) {
  return wineStyle.warning ? (
    <Card surface="raised" gap="xs">
      <Row>
        <Icon name="alert-circle-outline" size={18} color="heading" />
        <AppText variant="label">Worth knowing</AppText>
      </Row>
      <AppText variant="small" color="body">
        {wineStyle.warning}
      </AppText>
    </Card>
  ) : null;
}
