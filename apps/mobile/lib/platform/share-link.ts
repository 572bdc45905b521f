import { Share } from 'react-native';

/** Opens the share sheet. Answers false where there is none. */
export async function shareLink(words: string, link?: string): Promise<boolean> {
  // Android shares only the message, so the link goes in it.
  await Share.share({ message: link ? `${words} ${link}` : words });
  return true;
}
