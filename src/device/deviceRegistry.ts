import type { Device } from './types';

let registeredDevice: Device | null = null;

export function registerDevice(device: Device): void {
  registeredDevice = device;
}

/** Returns the device services that the entry point passed to `App`. */
export function getDevice(): Device {
  if (!registeredDevice) {
    throw new Error('getDevice() was called before registerDevice().');
  }
  return registeredDevice;
}
