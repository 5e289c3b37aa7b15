import type { LogEntry } from '@corklight/core/moderation';
import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { EmptyState } from '../components/common/EmptyState';
import type { IconName } from '../components/common/Icon';
import { IconTile } from '../components/common/IconTile';
import { Column, Row } from '../components/common/Layout';
import { QueryList } from '../components/common/QueryList';
import { Screen } from '../components/common/Screen';
import { SkeletonRows } from '../components/common/Skeleton';
import { ModeratorGate } from '../components/moderation/ModeratorGate';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { useModerationLog } from '../hooks/useModeration';
import { spacing } from '../theme/scales';
import { formatDay } from '../utils/calendarDates';
import { joinDetails } from '../utils/joinDetails';

const ACTION_STYLES: Record<LogEntry['action'], { label: string; icon: IconName }> = {
  hideReview: { label: 'Review hidden', icon: 'eye-off-outline' },
  unhideReview: { label: 'Review unhidden', icon: 'eye-outline' },
  dismissReports: { label: 'Reports dismissed', icon: 'flag-outline' },
  suspendMember: { label: 'Member suspended', icon: 'ban-outline' },
  reinstateMember: { label: 'Member reinstated', icon: 'person-outline' },
  savePerk: { label: 'Perk saved', icon: 'ticket-outline' },
  removeCodes: { label: 'Codes removed', icon: 'trash-outline' },
  moveCodes: { label: 'Codes moved', icon: 'swap-horizontal' },
  grantRole: { label: 'Moderator appointed', icon: 'person-add-outline' },
  revokeRole: { label: 'Moderator removed', icon: 'person-remove-outline' },
};

function LogRow({ entry }: { entry: LogEntry }) {
  const { label, icon } = ACTION_STYLES[entry.action];
  const isNarrow = useIsNarrowWindow();
  const subject = joinDetails(entry.memberName, entry.subject);
  return (
    <Row accessible gap="md" style={styles.row}>
      {!isNarrow && <IconTile icon={icon} />}
      <Column isFlexible gap="xs">
        <AppText variant="strong">{label}</AppText>
        {subject ? (
          <AppText variant="small" color="body">
            {subject}
          </AppText>
        ) : null}
        <AppText variant="caption">
          {joinDetails(
            entry.moderatorName && `By ${entry.moderatorName}`,
            formatDay(entry.createdAt),
            format(entry.createdAt, 'p'),
          )}
        </AppText>
      </Column>
    </Row>
  );
}

function LogList({ userId }: { userId: string }) {
  return (
    <Screen title="Action log" isScrollable={false}>
      <QueryList
        query={useModerationLog(userId)}
        skeleton={<SkeletonRows hasPictures={false} />}
        hasDividers
        renderItem={entry => <LogRow entry={entry} />}
        emptyState={
          <EmptyState
            icon="time"
            title="No actions yet"
            hint="Everything that a moderator does is recorded here."
          />
        }
      />
    </Screen>
  );
}

export function ModerationLogScreen() {
  return <ModeratorGate>{moderator => <LogList userId={moderator.id} />}</ModeratorGate>;
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: spacing.md },
});
