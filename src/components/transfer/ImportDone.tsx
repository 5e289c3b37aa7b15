import type { ImportCounts } from '@corklight/core/transfer/imports';
import { useNavigation } from '@react-navigation/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ButtonProps } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { describeCounts } from './describeCounts';

const TITLE = 'Your wines are in';

interface ImportDoneProps {
  counts: ImportCounts;
  /** Null if the import changed nothing. */
  importId: string | null;
  onPickFile(): void;
  onUndo(importId: string): void;
}

export function ImportDone({ counts, importId, onPickFile, onUndo }: ImportDoneProps) {
  const navigation = useNavigation();
  useAnnouncement(TITLE);
  const openCellar = () => navigation.navigate('Tabs', { screen: 'Cellar' }, { pop: true });
  const isJournalOnly = counts.bottleCount === 0 && counts.tastingCount > 0;
  const actions: ButtonProps[] = [
    isJournalOnly
      ? { label: 'Open my journal', onPress: () => navigation.navigate('Journal') }
      : { label: 'Open my cellar', onPress: openCellar },
    { label: 'Import another file', onPress: onPickFile },
  ];
  if (importId) {
    actions.push({ label: 'Undo this import', variant: 'plain', onPress: () => onUndo(importId) });
  }
  const summary = describeCounts(counts);
  const hint = summary ? `${summary} imported.` : 'Your cellar is up to date.';
  return <EmptyState scene="success" title={TITLE} hint={hint} actions={actions} />;
}
