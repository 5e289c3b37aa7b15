import type { ImportPreview } from '@corklight/core/transfer/imports';
import { WINE_TYPE_LABELS } from '@corklight/core/wine';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, colorsByWineType } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { QueryList } from '../common/QueryList';
import { toLoadedQuery } from '../common/QueryView';
import { SegmentedControl } from '../common/SegmentedControl';
import { describeCounts } from './describeCounts';

const TAB_NAMES = ['matchedWines', 'privateWines', 'skippedRows'] as const;
type TabName = (typeof TAB_NAMES)[number];

const TABS: Record<TabName, { label: string; hint: string; emptyHint: string }> = {
  matchedWines: {
    label: 'matched',
    hint: 'We found these wines in the catalog.',
    emptyHint: 'No wine is a sure match for one in the catalog.',
  },
  privateWines: {
    label: 'private',
    hint: 'With no sure match in the catalog, these become wines that only you can see.',
    emptyHint: 'No private wines are needed.',
  },
  skippedRows: {
    label: 'skipped',
    hint: 'What we’re leaving out, and why.',
    emptyHint: 'No rows are skipped.',
  },
};

interface PreviewItem {
  id: string;
  title: string;
  detail: string;
  color: string;
}

function listItems(preview: ImportPreview, tabName: TabName): PreviewItem[] {
  if (tabName === 'skippedRows') {
    return preview.skippedRows.map(({ row, title, reason }, index) => ({
      id: String(index),
      title: title || 'Unnamed row',
      detail: joinDetails(`Row ${row}`, reason),
      color: colors.fieldBorder,
    }));
  }
  return preview[tabName].map(wine => ({
    id: wine.id,
    title: wine.title,
    detail: joinDetails(WINE_TYPE_LABELS[wine.type], describeCounts(wine)),
    color: colorsByWineType[wine.type],
  }));
}

export function PreviewList({ preview, header }: { preview: ImportPreview; header: ReactNode }) {
  const [tabName, setTabName] = useState(
    TAB_NAMES.find(name => preview[name].length > 0) ?? 'skippedRows',
  );
  const items = useMemo(() => listItems(preview, tabName), [preview, tabName]);
  const tabs = TAB_NAMES.map(name => ({
    value: name,
    label: `${preview[name].length.toLocaleString('en-US')} ${TABS[name].label}`,
  }));
  return (
    <QueryList
      query={toLoadedQuery(items)}
      emptyState={null}
      header={
        <Column gap="md">
          {header}
          <SegmentedControl options={tabs} value={tabName} onChange={setTabName} />
          <AppText variant="small">
            {TABS[tabName][items.length > 0 ? 'hint' : 'emptyHint']}
          </AppText>
        </Column>
      }
      renderItem={({ title, detail, color }) => (
        <Row accessible gap="md" style={styles.row}>
          <View style={[styles.marker, { backgroundColor: color }]} />
          <Column isFlexible>
            <AppText color="heading">{title}</AppText>
            <AppText variant="small">{detail}</AppText>
          </Column>
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.lg },
  marker: { width: 4, alignSelf: 'stretch', borderRadius: radii.round },
});
