import type { AssessedEntry } from '@corklight/core/list_scans/assessEntries';
import { listPronouncedStyles } from '@corklight/core/list_scans/pronunciations';
import { appendVintage } from '@corklight/core/vintage';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Card, Column } from '../common/Layout';
import { listPriceTexts } from './entryText';

const MAX_NAME_SCALE = 1.2;

interface ServerCardProps {
  assessedEntry: AssessedEntry;
  currency: string | null;
}

/** The entry as printed, dark on light so that a server can read it across a dim table. */
export function ServerCard({ assessedEntry: { entry, advice }, currency }: ServerCardProps) {
  const style = advice?.style ?? null;
  const pronouncedStyles = useMemo(
    () => listPronouncedStyles(entry.name, style),
    [entry.name, style],
  );
  return (
    <Card gap="lg" style={styles.card}>
      <AppText variant="display" color="onBadge" isCentered maxFontSizeMultiplier={MAX_NAME_SCALE}>
        {appendVintage(entry.name, entry)}
      </AppText>
      {pronouncedStyles.map(({ id, name, pronunciation }) => (
        <Column key={id}>
          <AppText variant="small" color="track" isCentered>
            How to say {name}
          </AppText>
          <AppText variant="heading" color="accentDeep" isCentered>
            {pronunciation}
          </AppText>
        </Column>
      ))}
      <AppText variant="heading" color="onBadge" isCentered>
        {listPriceTexts(entry, currency).join('\n')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl, backgroundColor: colors.heading },
});
