import { formatCount } from '@corklight/core/text';
import type { ImportPreview } from '@corklight/core/transfer/imports';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/scales';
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

function listNotices({ source, additions, warnings }: ImportPreview) {
  const notices: { message: string; detail?: string }[] = [];
  if (source === 'backup') {
    notices.push({ message: 'Tokens, unlocked features, reviews and chats aren’t restored.' });
  }
  if (additions.tastingCount > 0) {
    notices.push({ message: 'Tastings count toward your tier and palate, but earn no tokens.' });
  }
  notices.push(...warnings.map(({ message, rows }) => ({ message, detail: describeRows(rows) })));
  return notices;
}

export function PreviewNotices({ preview }: { preview: ImportPreview }) {
  const [isExpanded, setIsExpanded] = useState(false);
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
          <Icon name="information-circle-outline" color="secondary" />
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
