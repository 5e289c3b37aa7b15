import { useIsPending } from '../../hooks/useCellar';
import { Badge } from '../common/Badge';

export const PENDING_LABEL = 'Pending';

/** Shown while an edit of `recordId` is waiting to be sent. */
export function PendingBadge({ recordId }: { recordId: string }) {
  return useIsPending(recordId) ? <Badge label={PENDING_LABEL} color="warning" /> : null;
}
