import { STANDARD_SIZE_ML } from '@corklight/core/cellar/forms';
import type { ImportPreview, PreviewRow } from '@corklight/core/transfer/imports';
import { isPrivateWineId, WINE_TYPE_LABELS } from '@corklight/core/wine';
import { useMemo, useState, type ReactNode } from 'react';
import { colorsByWineType } from '../../theme/colors';
import { joinDetails } from '../../utils/joinDetails';
import { formatSize } from '../cellar/bottleText';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { QueryList } from '../common/QueryList';
import { toLoadedQuery } from '../common/QueryView';
import { SegmentedControl } from '../common/SegmentedControl';
import { describeCounts } from './describeCounts';
import {
  describePosition,
  ImportListItem,
  listChangeItems,
  listSkippedItems,
  type ImportListItemProps,
} from './ImportListItem';

interface PreviewListProps {
  preview: ImportPreview;
  header: ReactNode;
  /** Without it, the list reports a finished import: only what changed and what was skipped. */
  onChangeWine?: (row: PreviewRow) => void;
}

function listRowItems({ rows, source }: ImportPreview, onChangeWine: (row: PreviewRow) => void) {
  return rows.map((row, index): ImportListItemProps => {
    const { id, title, type } = row.wine;
    return {
      id: `row-${index}`,
      title: `${title} ${row.vintageText}`.trim(),
      detail: joinDetails(
        WINE_TYPE_LABELS[type],
        describeCounts(row),
        row.sizeMl !== null && row.sizeMl !== STANDARD_SIZE_ML && formatSize(row.sizeMl),
        row.location,
        isPrivateWineId(id) ? 'Your own wine' : 'In our catalog',
      ),
      color: colorsByWineType[type],
      // A backup identifies its wines exactly.
      ...(source !== 'backup' && {
        caption: describePosition(row) + (row.title === title ? '' : `: “${row.title}”`),
        onPress: () => onChangeWine(row),
      }),
    };
  });
}

function listTabs(preview: ImportPreview, onChangeWine: PreviewListProps['onChangeWine']) {
  const tabs = [
    {
      value: 'changed',
      hint: 'Entries you already had, and what this file changes.',
      items: listChangeItems(preview.entryChanges),
    },
    {
      value: 'found',
      hint:
        preview.source === 'backup'
          ? 'The bottles and tastings in this backup.'
          : 'Each row of your file, and the wine it becomes. Tap one to choose another wine.',
      items: onChangeWine ? listRowItems(preview, onChangeWine) : [],
    },
    { value: 'skipped', hint: 'What’s left out, and why.', items: listSkippedItems(preview) },
  ];
  return tabs
    .filter(tab => tab.items.length > 0)
    .map(tab => ({ ...tab, label: `${tab.items.length.toLocaleString('en-US')} ${tab.value}` }));
}

export function PreviewList({ preview, header, onChangeWine }: PreviewListProps) {
  const [selectedValue, setSelectedValue] = useState('');
  const tabs = useMemo(() => listTabs(preview, onChangeWine), [preview, onChangeWine]);
  const tab = tabs.find(({ value }) => value === selectedValue) ?? tabs.at(0);
  return (
    <QueryList
      query={toLoadedQuery(tab?.items ?? [])}
      emptyState={null}
      header={
        <Column gap="md">
          {header}
          {tab && (
            <Column gap="sm">
              {tabs.length > 1 ? (
                <SegmentedControl options={tabs} value={tab.value} onChange={setSelectedValue} />
              ) : (
                <AppText role="heading" variant="heading">
                  {tab.label}
                </AppText>
              )}
              <AppText variant="small">{tab.hint}</AppText>
            </Column>
          )}
        </Column>
      }
      renderItem={item => <ImportListItem {...item} />}
    />
  );
}
