import { ActionBar } from '../../common/ActionBar';
import { Button } from '../../common/Button';
import { useComparisonActions } from '../comparison/useComparisonActions';

interface ResultActionsProps {
  scanId: string;
  isForMatch: boolean;
  label: string;
  onAccept(): void;
  onBeforeCompare(): void | Promise<void>;
}

export function ResultActions({
  scanId,
  isForMatch,
  label,
  onAccept,
  onBeforeCompare,
}: ResultActionsProps) {
  const comparisonActions = useComparisonActions(scanId, onBeforeCompare);
  return isForMatch ? (
    <Button label="Match this bottle" icon="git-compare-outline" onPress={onAccept} />
  ) : (
    <ActionBar
      actions={[
        ...comparisonActions,
        { icon: 'checkmark', label, isPrimary: true, onPress: onAccept },
      ]}
    />
  );
}
