import { formatCount } from '@corklight/core/text';
import type { ImportPreview } from '@corklight/core/transfer/imports';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/scales';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Card, Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

const MAX_LISTED_ROW_COUNT = 5;

function describeRows(rows: number[]): string {
  const listedRows = rows.slice(0, MAX_LISTED_ROW_COUNT).join(', ');
  const unlistedCount = rows.length - MAX_LISTED_ROW_COUNT;
  const suffix = unlistedCount > 0 ? ` and ${unlistedCount.toLocaleString('en-US')} more` : '';
  return `${rows.length === 1 ? 'Row' : 'Rows'} ${listedRows}${suffix}`;
}

function listNotices({ recordCounts, tastingCount, warnings, ignoredColumns }: ImportPreview) {
  const { created, updated, removed, unchanged } = recordCounts;
  const notices: { message: string; detail?: string }[] = [];
  if (updated + removed + unchanged > 0) {
    const counts = Object.entries({ new: created, updated, removed, unchanged }).map(
      ([label, count]) => count > 0 && `${count.toLocaleString('en-US')} ${label}`,
    );
    notices.push({
      message: 'Entries you already have aren’t added twice.',
      detail: joinDetails(...counts),
    });
  }
  if (tastingCount > 0) {
    notices.push({ message: 'Tastings count toward your tier and palate, but earn no tokens.' });
  }
  notices.push(...warnings.map(({ message, rows }) => ({ message, detail: describeRows(rows) })));
  if (ignoredColumns.length > 0) {
    const message = `${formatCount(ignoredColumns.length, 'column is', 'columns are')} left out.`;
    notices.push({ message, detail: ignoredColumns.join(', ') });
  }
  return notices;
}

export function PreviewNotices({ preview }: { preview: ImportPreview }) {
  const { updated, removed } = preview.recordCounts;
  // Changes to existing records are visible without a tap.
  const [isExpanded, setIsExpanded] = useState(updated + removed > 0);
  const notices = listNotices(preview);
  if (notices.length === 0) {
    return null;
  }
  const title = `${formatCount(notices.length, 'thing')} to know first`;
  return (
    <Card gap="xs" style={styles.card}>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row style={styles.toggle}>
          <Icon name="information-circle-outline" color="accentText" />
          <Column isFlexible>
            <AppText variant="label">{title}</AppText>
          </Column>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="hint" />
        </Row>
      </Touchable>
      {isExpanded &&
        notices.map(({ message, detail }) => (
          <Column key={message} style={styles.notice}>
            <AppText variant="small" color="heading">
              {message}
            </AppText>
            {detail ? <AppText variant="small">{detail}</AppText> : null}
          </Column>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  toggle: { minHeight: MIN_TOUCH_SIZE },
  notice: { paddingBottom: spacing.md },
});
