/** Opens an invite in the installed app, whichever server that was built for. */
export const appInviteLink = (origin: string, code: string) =>
  `fundbook://join/${code}?server=${encodeURIComponent(origin)}`;

// No user name and no letters outside ASCII, with which one host could pass for another.
const ORIGIN = String.raw`https?://[a-z0-9.-]+(?::\d+)?`;
const SERVER = new RegExp(`(${ORIGIN})/join/|[?&]server=(${ORIGIN})(?:&|$)`, 'i');

/** The server that an invite link of either kind belongs to. */
export function serverInLink(text: string): string | undefined {
  const [, ofWebLink, ofAppLink] = SERVER.exec(text.replace(/%3A|%2F/gi, decodeURIComponent)) ?? [];
  return (ofWebLink ?? ofAppLink)?.toLowerCase();
}
