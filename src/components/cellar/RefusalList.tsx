import { isPurchase, type Change } from '@corklight/core/cellar/operations';
import type { TableName } from '@corklight/core/cellar/tables';
import { formatWineTitle } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useRefusedEntries } from '../../hooks/useCellar';
import { dismissRefusal } from '../../stores/cellar/edits';
import type { OutboxEntry } from '../../stores/cellar/outboxStorage';
import { showErrorToast } from '../../stores/toast';
import { colors } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Card, Column, Row } from '../common/Layout';

const TABLES_BY_SCREEN: Record<'cellar' | 'journal', TableName[]> = {
  cellar: ['cellarBottles', 'cellarCollections', 'privateWines', 'winePhotos'],
  journal: ['tastings', 'privateWines', 'winePhotos'],
};

const RECORD_NOUNS: Record<TableName, string> = {
  cellarBottles: 'bottle',
  cellarCollections: 'collection',
  privateWines: 'wine',
  tastings: 'tasting',
  winePhotos: 'photo',
};

const CHANGE_VERBS: Record<Change['kind'], string> = {
  create: 'save',
  update: 'update',
  delete: 'delete',
  drink: 'deduct',
  undoDrink: 'put back',
  undoDelete: 'put back',
  move: 'move',
  setPhoto: 'save',
};

const typedTextSchema = z
  .object({ name: z.string(), note: z.string(), notes: z.string() })
  .partial();

/** Returns a function that reopens the form of `entry`, or null if it did not come from one. */
function useReopenForm({ operation, wine }: OutboxEntry): (() => void) | null {
  const navigation = useNavigation();
  const { change, id: refusedOperationId } = operation;
  if (!('fields' in change)) {
    return null;
  }
  if (change.table === 'privateWines') {
    return () =>
      navigation.navigate('PrivateWineForm', { wineId: change.recordId, refusedOperationId });
  }
  if (!wine) {
    return null;
  }
  const params = { wineId: wine.id, refusedOperationId };
  if (change.table === 'tastings') {
    return () => navigation.navigate('TastingForm', { ...params, tastingId: change.recordId });
  }
  const bottleId = isPurchase(change) ? undefined : change.recordId;
  return () => navigation.navigate('BottleForm', { ...params, bottleId });
}

function RefusalCard({ entry }: { entry: OutboxEntry }) {
  const reopenForm = useReopenForm(entry);
  const { change } = entry.operation;
  const { name, note, notes } = typedTextSchema.parse('fields' in change ? change.fields : {});
  const typedNote = note ?? notes;
  return (
    <Card role="alert" style={styles.card}>
      <Column gap="xs">
        <Row>
          <Icon name="alert-circle" color="errorText" />
          <AppText variant="strong">
            Couldn’t {CHANGE_VERBS[change.kind]} this {RECORD_NOUNS[change.table]}
          </AppText>
        </Row>
        <AppText variant="label" color="body">
          {entry.wine ? formatWineTitle(entry.wine) : name}
        </AppText>
        <AppText variant="small" color="errorText">
          {entry.refusalReason}
        </AppText>
        {typedNote ? (
          <AppText variant="small" numberOfLines={3}>
            “{typedNote}”
          </AppText>
        ) : null}
      </Column>
      <Row>
        <Button
          label={reopenForm ? 'Discard' : 'Got it'}
          variant="secondary"
          isFlexible
          onPress={() => dismissRefusal(entry.operation).catch(showErrorToast)}
        />
        {reopenForm && <Button label="Reopen" isFlexible onPress={reopenForm} />}
      </Row>
    </Card>
  );
}

/** The edits that the server refused, each with its reason and what was typed. */
export function RefusalList({ screen }: { screen: keyof typeof TABLES_BY_SCREEN }) {
  return useRefusedEntries()
    .filter(entry => TABLES_BY_SCREEN[screen].includes(entry.operation.change.table))
    .map(entry => <RefusalCard key={entry.operation.id} entry={entry} />);
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.errorFill },
});
