import { ENGLISH, firstKnownTag, languageCodeOf, tagInRegion, type Language } from '@fundbook/shared';
import Negotiator from 'negotiator';
import type { IncomingHttpHeaders } from 'node:http';

/** By `Accept-Language`. Digits are Western unless the tag asks otherwise, as `ar-u-nu-arab` does. */
export function languageOf(request: { headers: IncomingHttpHeaders }): Language {
  const tag = firstKnownTag(new Negotiator(request).languages());
  if (!tag) return ENGLISH;
  const code = languageCodeOf(tag);
  return { code, locale: tagInRegion(code, tag), digits: /-nu-arab\b/i.test(tag) ? 'arab' : 'latn' };
}
