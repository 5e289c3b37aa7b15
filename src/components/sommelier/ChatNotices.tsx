import { DAILY_MESSAGE_LIMIT } from '@corklight/core/sommelier/chat';
import { formatWineTitle, type WineSummary } from '@corklight/core/wine';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { colors, type ColorRole } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/scales';
import { describeError, formatResetTime } from '../../utils/describeError';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { InlineError } from '../common/InlineError';
import { Column, Row } from '../common/Layout';
import { Pill } from '../common/Pill';

interface NoticeProps {
  icon: IconName;
  color: ColorRole;
  action?: ReactNode;
  children: ReactNode;
}

function Notice({ icon, color, action, children }: NoticeProps) {
  return (
    <Row style={styles.notice}>
      <Icon name={icon} color={color} />
      <Column isFlexible style={styles.content}>
        {children}
      </Column>
      {action}
    </Row>
  );
}

export function DataNotice() {
  return (
    <AppText variant="caption" isCentered>
      Your messages, palate, budget, favorites, ratings, cellar and remembered tastes are sent to
      Corklight’s AI model. Your name and e-mail aren’t. It can make mistakes.
    </AppText>
  );
}

export function LimitNotice({ resetAt }: { resetAt: number }) {
  return (
    <Notice icon="time-outline" color="warning">
      <AppText variant="small" color="body">
        You’ve used today’s {DAILY_MESSAGE_LIMIT} messages. You can ask again{' '}
        {formatResetTime(resetAt)}.
      </AppText>
    </Notice>
  );
}

export function FailureNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const RetryButton = useIsNarrowWindow() ? IconButton : Pill;
  return (
    <Notice
      icon="alert-circle-outline"
      color="errorText"
      action={onRetry && <RetryButton label="Try again" icon="refresh" onPress={onRetry} />}
    >
      <InlineError message={describeError(error)} />
    </Notice>
  );
}

export function TopicNotice({ wine, onClear }: { wine: WineSummary; onClear(): void }) {
  const clearButton = (
    <IconButton
      label="Stop asking about this wine"
      icon="close"
      size={20}
      onPress={onClear}
      style={styles.clearButton}
    />
  );
  return (
    <Notice icon="wine" color="body" action={clearButton}>
      <AppText variant="label" numberOfLines={2}>
        About {formatWineTitle(wine)}
      </AppText>
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { paddingVertical: spacing.sm },
  clearButton: { marginRight: -spacing.md },
});
