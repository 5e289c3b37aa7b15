import { useContactSupport } from '../../hooks/useContactSupport';
import { EmptyState } from '../common/EmptyState';

export function SuspensionNotice() {
  const contactSupport = useContactSupport();
  return (
    <EmptyState
      icon="pause"
      title="Suspended by a moderator"
      hint="You can’t review, report or take partner perks for now. Your cellar and journal work as before. If this is a mistake, tell us."
      actions={[{ label: 'Contact us', variant: 'secondary', onPress: contactSupport }]}
    />
  );
}
