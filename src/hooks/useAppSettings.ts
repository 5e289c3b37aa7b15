import { createContext, useContext } from 'react';
import type { AppSettings } from '../settings';

export const AppSettingsContext = createContext<AppSettings | null>(null);

export function useAppSettings(): AppSettings {
  const settings = useContext(AppSettingsContext);
  if (!settings) {
    throw new Error('useAppSettings() was called outside AppSettingsContext.');
  }
  return settings;
}
