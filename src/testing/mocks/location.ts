export const Accuracy = { Balanced: 3, High: 4, Highest: 5 };

const undeterminedPermission = { status: 'undetermined', granted: false, canAskAgain: true };

export const getForegroundPermissionsAsync = jest.fn(async () => undeterminedPermission);
export const requestForegroundPermissionsAsync = jest.fn(async () => undeterminedPermission);
export const getLastKnownPositionAsync = jest.fn(async () => null);
export const getCurrentPositionAsync = jest.fn();
