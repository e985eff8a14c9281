import { cleanupAsync } from '@testing-library/react-native/pure';

// Runs before the library's own hook, which yields to the event loop before it unmounts.
// In that gap, the timers of lists and navigators would update state outside act().
afterEach(cleanupAsync);
