import { useAppSettings } from '../../hooks/useAppSettings';
import { useContactSupport } from '../../hooks/useContactSupport';
import { formatEmailAddress } from '../account/formatEmailAddress';
import { MenuRow } from '../common/MenuRow';

export function ContactRow() {
  const { supportEmail } = useAppSettings();
  const contactSupport = useContactSupport();
  return (
    <MenuRow
      label="Contact us"
      detail={formatEmailAddress(supportEmail)}
      icon="mail-outline"
      onPress={contactSupport}
    />
  );
}
