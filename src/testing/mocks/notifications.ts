export const AndroidImportance = { HIGH: 6 };

const undeterminedPermission = { status: 'undetermined', granted: false, canAskAgain: true };

export const getPermissionsAsync = jest.fn(async () => undeterminedPermission);
export const requestPermissionsAsync = jest.fn(async () => undeterminedPermission);
export const getExpoPushTokenAsync = jest.fn(async () => ({ data: 'ExponentPushToken[test]' }));
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const addNotificationReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
