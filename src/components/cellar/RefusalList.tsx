import { findCountConflict } from '@corklight/core/cellar/applyBottleChange';
import { isPurchase, type Change } from '@corklight/core/cellar/operations';
import type { TableName } from '@corklight/core/cellar/tables';
import { formatWineTitle } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { useRefusedEntries, useReplica } from '../../hooks/useCellar';
import { dismissRefusal, resubmitRefusal } from '../../stores/cellar/edits';
import type { OutboxEntry } from '../../stores/cellar/outboxStorage';
import { showErrorToast } from '../../stores/toast';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { CountConflictCard, DownloadCard, RateLimitCard, SyncCard } from './SyncCards';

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
  const resendPhoto = () => resubmitRefusal(entry, change).catch(showErrorToast);
  const isPhoto = change.kind === 'setPhoto';
  return (
    <SyncCard
      tone="errorText"
      title={`Couldn’t ${CHANGE_VERBS[change.kind]} this ${RECORD_NOUNS[change.table]}`}
      subject={entry.wine ? formatWineTitle(entry.wine) : name}
      message={entry.refusalReason}
    >
      {typedNote ? (
        <AppText variant="small" numberOfLines={3}>
          “{typedNote}”
        </AppText>
      ) : null}
      <Row isWrapping>
        <Button
          label={reopenForm || isPhoto ? 'Discard' : 'Got it'}
          variant="secondary"
          isFlexible
          onPress={() => dismissRefusal(entry.operation).catch(showErrorToast)}
        />
        {reopenForm && <Button label="Reopen" isFlexible onPress={reopenForm} />}
        {isPhoto && <Button label="Try again" isFlexible onPress={resendPhoto} />}
      </Row>
    </SyncCard>
  );
}

function RefusedEdit({ entry }: { entry: OutboxEntry }) {
  const bottles = useReplica(state => state.contents.tables.cellarBottles);
  const conflict = findCountConflict(bottles, entry.operation.change);
  return conflict ? (
    <CountConflictCard entry={entry} conflict={conflict} />
  ) : (
    <RefusalCard entry={entry} />
  );
}

/** A running download, and each edit that the server refused or postponed, with its reason. */
export function RefusalList({ screen }: { screen: keyof typeof TABLES_BY_SCREEN }) {
  const entries = useRefusedEntries().filter(entry =>
    TABLES_BY_SCREEN[screen].includes(entry.operation.change.table),
  );
  return (
    <>
      <DownloadCard />
      <RateLimitCard />
      {entries.map(entry => (
        <RefusedEdit key={entry.operation.id} entry={entry} />
      ))}
    </>
  );
}
