// The browser handles the keyboard. A screen with gestures brings its own GestureHandlerRootView,
// which keeps that library and Reanimated out of the first download.
export { Fragment as InputProvider } from 'react';
