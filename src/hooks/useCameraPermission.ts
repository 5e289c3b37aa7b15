import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getDevice } from '../device/deviceRegistry';

/** Asks for the camera on mount, and notices a grant made in the system settings. */
export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const [status, setStatus] = useState<'pending' | 'granted' | 'denied'>('pending');
  useEffect(() => {
    const { camera } = getDevice();
    camera
      .getPermission()
      .then(permission => (permission === 'undetermined' ? camera.requestPermission() : permission))
      .then(permission => setStatus(permission === 'granted' ? 'granted' : 'denied'))
      .catch(() => setStatus('denied'));
    const subscription = AppState.addEventListener('change', async appState => {
      if (appState === 'active' && (await camera.getPermission()) === 'granted') {
        setStatus('granted');
      }
    });
    return () => subscription.remove();
  }, []);
  return status;
}
