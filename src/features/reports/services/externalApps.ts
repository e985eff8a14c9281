import { Linking, Platform } from 'react-native';

import type { Coordinates } from '@/features/map/types';

/** Opens the phone's map app, or Google Maps from a browser. */
export async function openDirections({ lat, lng }: Coordinates): Promise<void> {
  const destination = `${lat},${lng}`;
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${destination}`,
    android: `geo:${destination}?q=${destination}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
  });
  await Linking.openURL(url);
}

export async function openDialer(phoneNumber: string): Promise<void> {
  await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
}
