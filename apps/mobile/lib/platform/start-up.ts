/** A phone's code is installed with it, so it starts offline with nothing more. */
export function prepareOfflineStart(): void {}
