import { StyleSheet } from 'react-native';
import type { FormDraft } from '../../hooks/useFormDraft';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, Row } from '../common/Layout';

/** Says that a form continues from its draft, and offers an empty form instead. */
export function DraftNotice({ draft }: { draft: FormDraft }) {
  if (!draft.isRestored) {
    return null;
  }
  return (
    <Card surface="raised" style={styles.card}>
      <Row isSpread>
        <AppText variant="small" color="body">
          Continuing your draft
        </AppText>
        <Button label="Start over" variant="plain" onPress={draft.startOver} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
