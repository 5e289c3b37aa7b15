import type { ImportPreview } from '@corklight/core/transfer/imports';
import { useNavigation } from '@react-navigation/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ButtonProps } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { describeAdditions, describeEntries } from './describeCounts';
import { PreviewList } from './PreviewList';

interface ImportDoneProps {
  preview: ImportPreview;
  /** Null if the import changed nothing. */
  importId: string | null;
  onPickFile(): void;
  onUndo(importId: string): void;
}

function describeResult({ additions, entryChanges }: ImportPreview): string {
  const addedText = describeAdditions(additions);
  return [
    addedText && `Added ${addedText}.`,
    entryChanges.length > 0 && `Changed ${describeEntries(entryChanges.length)}, listed below.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function ImportDone({ preview, importId, onPickFile, onUndo }: ImportDoneProps) {
  const navigation = useNavigation();
  const title = preview.source === 'backup' ? 'Your backup is restored' : 'Your wines are in';
  useAnnouncement(title);
  const openCellar = () => navigation.navigate('Tabs', { screen: 'Cellar' }, { pop: true });
  const isJournalOnly = preview.bottleCount === 0 && preview.tastingCount > 0;
  const actions: ButtonProps[] = [
    isJournalOnly
      ? { label: 'Open my journal', onPress: () => navigation.navigate('Journal') }
      : { label: 'Open my cellar', onPress: openCellar },
  ];
  if (preview.additions.pastWineCount > 0) {
    actions.push({ label: 'See past wines', onPress: () => navigation.navigate('PastWines') });
  }
  actions.push({ label: 'Import another file', onPress: onPickFile });
  if (!importId) {
    const hint = 'You already had everything in this file.';
    return <EmptyState scene="success" title={title} hint={hint} actions={actions} />;
  }
  actions.push({ label: 'Undo this import', variant: 'plain', onPress: () => onUndo(importId) });
  const hint = describeResult(preview);
  return (
    <PreviewList
      preview={preview}
      header={<EmptyState scene="success" title={title} hint={hint} actions={actions} />}
    />
  );
}
