// Grants each permission and backs out of each picker, unless a test says otherwise.
const grant = async () => ({ status: 'granted', granted: true, canAskAgain: true, expires: 'never' });
const backOut = async () => ({ canceled: true, assets: null });

export const DENIED = { status: 'denied', granted: false, canAskAgain: false, expires: 'never' };
/** What Android 9 and older throw when the camera is allowed and storage is not. */
export const STORAGE_REFUSED = Object.assign(new Error('User rejected permissions'), {
  code: 'ERR_USER_REJECTED_PERMISSIONS',
});

export const requestCameraPermissionsAsync = jest.fn(grant);
export const requestMediaLibraryPermissionsAsync = jest.fn(grant);
export const launchCameraAsync = jest.fn(backOut);
export const launchImageLibraryAsync = jest.fn(backOut);
export const getPendingResultAsync = jest.fn(async () => null);
