import * as Location from 'expo-location';

import type { Coordinates } from '../types';

function buildPermission(status: Location.PermissionStatus) {
  const granted = status === Location.PermissionStatus.GRANTED;
  return { status, granted, canAskAgain: true, expires: 'never' as const };
}

/** Sets what happens when the app asks for the position. Needs `jest.mock('expo-location')`. */
export function stubLocation(
  outcome: Coordinates | Promise<Coordinates> | 'denied' | 'no-fix',
): void {
  const { DENIED, GRANTED, UNDETERMINED } = Location.PermissionStatus;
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
