import { Linking } from 'react-native';
import { getDevice } from '../../device/deviceRegistry';
import { useAppSettings } from '../../hooks/useAppSettings';
import { showToast } from '../../stores/toast';
import { MenuRow } from '../common/MenuRow';

export function ContactRow() {
  const { supportEmail } = useAppSettings();

  async function openMailApp(): Promise<void> {
    const subject = encodeURIComponent(`Corklight ${getDevice().appVersion}`);
    try {
      await Linking.openURL(`mailto:${supportEmail}?subject=${subject}`);
    } catch {
      getDevice().copyText(supportEmail);
      showToast('No mail app found, so we copied the address.');
    }
  }

  return (
    <MenuRow label="Contact us" detail={supportEmail} icon="mail-outline" onPress={openMailApp} />
  );
}
