// The browser keeps the focused input above the keyboard by itself.
export { Fragment as KeyboardDock } from 'react';
