import { formatCount } from '@corklight/core/text';
import { MAX_IMPORT_ROWS } from '@corklight/core/transfer/imports';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, Column } from '../common/Layout';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { IconHeading, type IconHeadingProps } from './IconHeading';
import { ImportHistory } from './ImportHistory';

const SOURCES: IconHeadingProps[] = [
  {
    icon: 'file-tray-stacked-outline',
    title: 'CellarTracker',
    detail: 'On its website, open your cellar or your tasting notes and export them as CSV.',
  },
  {
    icon: 'wine-outline',
    title: 'Vivino',
    detail:
      'Export your data in its website’s settings. Unzip it, then choose your cellar or your full wine list.',
  },
  {
    icon: 'grid-outline',
    title: 'Your own spreadsheet',
    detail: 'An Excel (.xlsx) or CSV file, with your own headings in your own language.',
  },
  {
    icon: 'archive-outline',
    title: 'A Corklight backup',
    detail:
      'The file from “Export everything” restores your cellar, journal, favorites, photos and tier.',
  },
];

interface ImportStartProps {
  userId: string;
  onPickFile(): void;
  onUndo(importId: string): void;
}

export function ImportStart({ userId, onPickFile, onUndo }: ImportStartProps) {
  return (
    <Screen
      title="Import"
      footer={<Button label="Choose a file" icon="folder-open-outline" onPress={onPickFile} />}
    >
      <Column gap="xs">
        <AppText role="heading" variant="title">
          Bring your wines along
        </AppText>
        <AppText>
          You’ll see a preview before anything is saved, and you can undo it afterward.
        </AppText>
      </Column>
      <ImportHistory userId={userId} onUndo={onUndo} />
      <Section title="Where to get your file">
        <Card gap="gutter">
          {SOURCES.map(source => (
            <IconHeading key={source.title} {...source} />
          ))}
        </Card>
        <AppText variant="small">
          Spreadsheets can have up to 10 MB and {formatCount(MAX_IMPORT_ROWS, 'row')}. Importing a
          file twice adds no duplicates.
        </AppText>
      </Section>
    </Screen>
  );
}
