import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { Illustration } from '../art/Illustration';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { Column } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';

interface ImportProgressProps {
  icon: IconName;
  title: string;
  hint: string;
  /** From 0 to 1. Omit it for a spinner. */
  fraction?: number;
}

export function ImportProgress({ icon, title, hint, fraction }: ImportProgressProps) {
  useAnnouncement(title);
  const percentage = Math.round((fraction ?? 0) * 100);
  return (
    <Column gap="sm" style={styles.container}>
      <Illustration icon={icon} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondary" isCentered>
        {hint}
      </AppText>
      <Column gap="sm" style={styles.indicator}>
        {fraction === undefined ? (
          <ActivityIndicator aria-label={title} size="large" color={colors.accentGraphic} />
        ) : (
          <>
            <ProgressBar label={title} value={percentage} max={100} height={8} />
            <AppText variant="label" isCentered>
              {percentage}%
            </AppText>
          </>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  indicator: { alignSelf: 'stretch', marginTop: spacing.lg },
});
