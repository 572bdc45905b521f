export async function shareLink(words: string, link?: string): Promise<boolean> {
  if (!navigator.share) return false;
  return navigator.share({ text: words, url: link }).then(
    () => true,
    // An AbortError means that the user closed the sheet.
    (error: Error) => error.name === 'AbortError',
  );
}
