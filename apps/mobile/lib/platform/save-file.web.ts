let lastUrl = '';

export function forgetSavedFiles(): void {
  URL.revokeObjectURL(lastUrl);
}

/** The address stays until the next export or sign-out: Safari reads it only once the user agrees. */
export async function saveCsv(name: string, bytes: ArrayBuffer): Promise<void> {
  forgetSavedFiles();
  lastUrl = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
}
