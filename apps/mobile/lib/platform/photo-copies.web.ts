export const dropPhotoCopy = (uri: string): void => URL.revokeObjectURL(uri);

/** A browser's copies end with the page. */
export function dropLeftPhotoCopies(): void {}
export function dropPickerCopies(): void {}
