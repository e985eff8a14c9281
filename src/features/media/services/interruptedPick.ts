import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { reportCrash } from '@/utils/crashReporting';

const STORAGE_KEY = 'tilik.open-picker-route';

/** The screen whose form opened the picker. */
export type PickerRoute = { name: string; params?: object };

let interruptedRoute: PickerRoute | undefined;

/** Keeps `route` on disk while `openPicker` runs, since Android may kill the app behind a picker. */
export async function trackOpenPicker<Result>(
  { name, params }: PickerRoute,
  openPicker: () => Promise<Result>,
): Promise<Result> {
  if (Platform.OS !== 'android') return openPicker();
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ name, params })).catch(reportCrash);
  try {
    return await openPicker();
  } finally {
    await AsyncStorage.removeItem(STORAGE_KEY).catch(reportCrash);
  }
}

/** Returns the route whose picker was open when the app was killed, on the next start only. */
export async function loadInterruptedRoute(): Promise<PickerRoute | undefined> {
  const row = await AsyncStorage.getItem(STORAGE_KEY);
  if (row === null) return undefined;
  await AsyncStorage.removeItem(STORAGE_KEY);
  interruptedRoute = JSON.parse(row);
  return interruptedRoute;
}

/** True once, for the interrupted route alone, so that no other project's form gets its photo. */
export function claimInterruptedPick({ name, params }: PickerRoute): boolean {
  if (JSON.stringify({ name, params }) !== JSON.stringify(interruptedRoute)) return false;
  interruptedRoute = undefined;
  return true;
}
