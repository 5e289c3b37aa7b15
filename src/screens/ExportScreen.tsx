import type { ExportKind } from '@corklight/core/transfer/exports';
import { MemberGate } from '../components/account/MemberGate';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ErrorNotice } from '../components/common/ErrorNotice';
import { Card, Column } from '../components/common/Layout';
import { Screen } from '../components/common/Screen';
import { IconHeading, type IconHeadingProps } from '../components/transfer/IconHeading';
import { useExport } from '../hooks/useExport';
import { describeError } from '../utils/describeError';

const EXPORTS: (IconHeadingProps & { kind: ExportKind; buttonLabel: string })[] = [
  {
    kind: 'cellar',
    icon: 'file-tray-stacked-outline',
    title: 'Cellar',
    detail: 'Every bottle, as a CSV file that opens in any spreadsheet.',
    buttonLabel: 'Export cellar',
  },
  {
    kind: 'journal',
    icon: 'book-outline',
    title: 'Journal',
    detail: 'Every tasting with its stars and notes, as a CSV file.',
    buttonLabel: 'Export journal',
  },
  {
    kind: 'account',
    icon: 'archive-outline',
    title: 'All your data',
    detail:
      'A backup, as a JSON file. Importing it restores your cellar, journal, favorites, photos, palate and tier. It also lists your reviews, tokens and chats.',
    buttonLabel: 'Export everything',
  },
];

function ExportOptions({ userId }: { userId: string }) {
  const { mutate: exportFile, variables: activeKind, isPending, error } = useExport(userId);
  return (
    <Column gap="md">
      {EXPORTS.map(({ kind, buttonLabel, ...heading }) => (
        <Card key={kind}>
          <IconHeading {...heading} />
          <ErrorNotice message={error && kind === activeKind ? describeError(error) : null} />
          <Button
            label={buttonLabel}
            variant="secondary"
            icon="share-outline"
            isLoading={isPending && kind === activeKind}
            isDisabled={isPending && kind !== activeKind}
            onPress={() => exportFile(kind)}
          />
        </Card>
      ))}
    </Column>
  );
}

export function ExportScreen() {
  return (
    <MemberGate title="Export" purpose="export your wines">
      {member => (
        <Screen title="Export">
          <Column gap="xs">
            <AppText role="heading" variant="title">
              Your wines are yours
            </AppText>
            <AppText>Keep a backup, or take them to another app.</AppText>
          </Column>
          <ExportOptions userId={member.id} />
        </Screen>
      )}
    </MemberGate>
  );
}
