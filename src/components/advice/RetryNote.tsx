import { describeError } from '../../utils/describeError';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, Row } from '../common/Layout';

/** The error state of one block, on a screen whose other blocks still work. */
export function RetryNote({ error, onRetry }: { error: unknown; onRetry(): void }) {
  return (
    <Card surface="raised">
      <Row isSpread isWrapping>
        <AppText variant="small" color="body">
          {describeError(error)}
        </AppText>
        <Button label="Try again" variant="plain" onPress={() => onRetry()} />
      </Row>
    </Card>
  );
}
