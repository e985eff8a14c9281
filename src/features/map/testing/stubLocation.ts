import { PermissionStatus } from 'expo';
import * as Location from 'expo-location';

import type { Coordinates } from '../types';

function buildPermission(status: PermissionStatus) {
  const granted = status === PermissionStatus.GRANTED;
  return { status, granted, canAskAgain: true, expires: 'never' as const };
}

/** Sets what happens when the app asks for the position. */
export function stubLocation(
  outcome: Coordinates | Promise<Coordinates> | 'denied' | 'no-fix',
): void {
  const { DENIED, GRANTED, UNDETERMINED } = PermissionStatus;
  const getPermission = jest.mocked(Location.getForegroundPermissionsAsync);
  getPermission.mockResolvedValue(buildPermission(UNDETERMINED));
  jest.mocked(Location.requestForegroundPermissionsAsync).mockImplementation(async () => {
    const permission = buildPermission(outcome === 'denied' ? DENIED : GRANTED);
    getPermission.mockResolvedValue(permission);
    return permission;
  });
  jest.mocked(Location.getCurrentPositionAsync).mockImplementation(async () => {
    if (typeof outcome === 'string') throw new Error('location is unavailable');
    const { lat, lng } = await outcome;
    return { coords: { latitude: lat, longitude: lng } } as Location.LocationObject;
  });
}
