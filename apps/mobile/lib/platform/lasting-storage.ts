/** A phone never clears an app's own storage. */
export const askForLastingStorage = async (): Promise<boolean> => true;
