import {
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  type ReportReason,
  type ReportTarget,
} from '@corklight/core/moderation';
import { useState } from 'react';
import { useReportContent } from '../../hooks/useModeration';
import { AppText } from '../common/AppText';
import { OptionList } from '../common/OptionSheet';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';

const REASON_OPTIONS = REPORT_REASONS.map(value => ({ value, label: REPORT_REASON_LABELS[value] }));

const EXPLANATIONS: Record<ReportTarget['kind'], string> = {
  review: 'A moderator will check it. The author won’t know who reported it.',
  reply: 'A moderator will see this one reply, and nothing else from your chat.',
};

/** Lets a member report a review or a sommelier reply. Open while mounted. */
export function ReportSheet({ onClose, ...target }: ReportTarget & { onClose(): void }) {
  const [reason, setReason] = useState<ReportReason | null>(null);
  const report = useReportContent(target, onClose);
  return (
    <Sheet title={`Report this ${target.kind}`} onClose={onClose}>
      <AppText variant="small">{EXPLANATIONS[target.kind]}</AppText>
      <OptionList title="Reason" options={REASON_OPTIONS} value={reason} onSelect={setReason} />
      <SubmitButton
        label="Send report"
        isDisabled={!reason}
        mutation={report}
        onPress={() => reason && report.mutate(reason)}
      />
    </Sheet>
  );
}
