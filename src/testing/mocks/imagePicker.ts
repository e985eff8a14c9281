export const VideoExportPreset = { H264_1280x720: 6 };

export const requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const requestMediaLibraryPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const launchCameraAsync = jest.fn(async () => ({ canceled: true, assets: null }));
export const launchImageLibraryAsync = jest.fn(async () => ({ canceled: true, assets: null }));
export const getPendingResultAsync = jest.fn(async () => null);
