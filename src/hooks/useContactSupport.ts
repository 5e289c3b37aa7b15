import { Linking } from 'react-native';
import { getDevice } from '../device/deviceRegistry';
import { showToast } from '../stores/toast';
import { useAppSettings } from './useAppSettings';

/** Returns a function that starts an e-mail to support, or copies the address if that fails. */
export function useContactSupport(): () => Promise<void> {
  const { supportEmail } = useAppSettings();
  return async () => {
    const subject = encodeURIComponent(`Corklight ${getDevice().appVersion}`);
    try {
      await Linking.openURL(`mailto:${supportEmail}?subject=${subject}`);
    } catch {
      getDevice().copyText(supportEmail);
      showToast('No mail app found, so we copied the address.');
    }
  };
}
