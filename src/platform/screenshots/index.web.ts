import type { DeviceImages } from './DeviceImages';

/** A page cannot look through a device's pictures. */
export function openDeviceImages(): DeviceImages | null {
  return null;
}
