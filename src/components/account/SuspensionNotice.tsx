import { IconNote } from '../common/IconNote';
import { Card } from '../common/Layout';
import { ContactRow } from '../settings/ContactRow';

export function SuspensionNotice() {
  return (
    <Card>
      <IconNote
        icon="ban-outline"
        text="A moderator has suspended your account from reviews, reports and partner perks. Your cellar and journal work as before. If this is a mistake, tell us."
      />
      <ContactRow />
    </Card>
  );
}
