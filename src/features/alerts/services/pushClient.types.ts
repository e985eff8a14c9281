export type PushPermission = 'unsupported' | 'undetermined' | 'granted' | 'denied';

export type PushClient = {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<void>;
  getToken: () => Promise<string>;
  /** The app path of the notification that launched the app. */
  getLaunchPath: () => string | undefined;
  /** Each subscription returns the function that ends it. */
  subscribeToTaps: (listener: (path: string) => void) => () => void;
  subscribeToArrivals: (listener: () => void) => () => void;
  dismissAll: () => Promise<void>;
};
