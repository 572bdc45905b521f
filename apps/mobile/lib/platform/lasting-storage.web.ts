/** Answers whether the browser agrees not to clear this site's data. It can be asked only over HTTPS and on localhost. */
export const askForLastingStorage = async (): Promise<boolean> =>
  'storage' in navigator && navigator.storage.persist();
