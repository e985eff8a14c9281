import { Dimensions } from 'react-native';

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// Import this file first: react-native-map-clustering reads the window's size once, on import.
Dimensions.set({ window: PHONE_WINDOW });
