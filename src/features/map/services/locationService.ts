import { PermissionStatus } from 'expo';
import * as Location from 'expo-location';

import type { Coordinates } from '../types';
import { roundCoordinates } from '../utils/geometry';

/** A fix with no mobile data to assist it can take this long. */
const POSITION_TIMEOUT_MS = 30_000;
// maximumAge reaches only browsers, which would otherwise return a position of any age.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, maximumAge: 30_000 };

export async function isLocationDenied(): Promise<boolean> {
  const { status } = await Location.getForegroundPermissionsAsync();
  return status === PermissionStatus.DENIED;
}

/** Asks for permission if needed. Resolves to null if it is denied; rejects if there is no fix. */
export async function getCurrentCoordinates(): Promise<Coordinates | null> {
  const { status } = await Location.requestForegroundPermissionsAsync();
  if (status === PermissionStatus.DENIED) return null;

  return new Promise((resolve, reject) => {
    // getCurrentPositionAsync has no timeout of its own, and waits forever indoors.
    const timer = setTimeout(
      () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync(POSITION_OPTIONS)
      .then(
        ({ coords }) => resolve(roundCoordinates({ lat: coords.latitude, lng: coords.longitude })),
        reject,
      )
      .finally(() => clearTimeout(timer));
  });
}
