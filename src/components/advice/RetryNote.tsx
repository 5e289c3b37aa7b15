import { hasErrorCode } from '@corklight/core/errors';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/scales';
import { describeError } from '../../utils/describeError';
import { IconNote } from '../common/IconNote';
import { Card, Row } from '../common/Layout';
import { Pill } from '../common/Pill';

/** The error state of one block, on a screen whose other blocks still work. */
export function RetryNote({ error, onRetry }: { error: unknown; onRetry(): void }) {
  return (
    <Card surface="raised" gap="sm" style={styles.card}>
      <IconNote
        icon={hasErrorCode(error, 'offline') ? 'cloud-offline-outline' : 'alert-circle-outline'}
        text={describeError(error)}
      />
      <Row>
        <Pill label="Try again" icon="refresh" onPress={() => onRetry()} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
});
