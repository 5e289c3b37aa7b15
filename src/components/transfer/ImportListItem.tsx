import type { EntryChange, ImportPreview, RowPosition } from '@corklight/core/transfer/imports';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

export interface ImportListItemProps {
  id: string;
  /** The text above the title. */
  caption?: string;
  title: string;
  detail: string;
  color?: string;
  onPress?: () => void;
}

export function describePosition({ sheetName, row }: RowPosition): string {
  return sheetName ? `${sheetName}, row ${row}` : `Row ${row}`;
}

export function listChangeItems(changes: EntryChange[]): ImportListItemProps[] {
  return changes.map(({ title, details }, index) => ({
    id: `change-${index}`,
    title,
    detail: details.join('\n'),
  }));
}

export function listSkippedItems({ skippedRows, source }: ImportPreview): ImportListItemProps[] {
  return skippedRows.map((row, index) => ({
    id: `skipped-${index}`,
    title: row.title || 'Unnamed row',
    detail: joinDetails(source !== 'backup' && describePosition(row), row.reason),
  }));
}

export function ImportListItem({ caption, title, detail, color, onPress }: ImportListItemProps) {
  const content = (
    <Row accessible={!onPress} gap="md" style={styles.row}>
      <View style={[styles.marker, { backgroundColor: color ?? colors.fieldBorder }]} />
      <Column isFlexible>
        {caption ? <AppText variant="small">{caption}</AppText> : null}
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small">{detail}</AppText>
      </Column>
      {onPress && <Icon name="swap-horizontal" size={20} color="accentText" />}
    </Row>
  );
  return onPress ? (
    <Touchable label={joinDetails(`Change ${title}`, caption, detail)} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.lg },
  marker: { width: 4, alignSelf: 'stretch', borderRadius: radii.round },
});
