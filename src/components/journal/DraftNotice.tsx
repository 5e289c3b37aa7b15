import { StyleSheet } from 'react-native';
import { confirmDiscard } from '../../hooks/useDiscardGuard';
import type { FormDraft } from '../../hooks/useFormDraft';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, Row } from '../common/Layout';

/** Says that a form continues from its draft, and offers an empty form instead. */
export function DraftNotice({ draft }: { draft: FormDraft }) {
  async function confirmStartOver(): Promise<void> {
    if (await confirmDiscard()) {
      draft.startOver();
    }
  }

  if (!draft.isRestored) {
    return null;
  }
  return (
    <Card surface="raised" style={styles.card}>
      <Row isSpread isWrapping>
        <AppText variant="small" color="body">
          Your draft
        </AppText>
        <Button label="Start over" variant="plain" onPress={confirmStartOver} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
