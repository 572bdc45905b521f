/** Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u0610-\u061a\u064b-\u065f]|\u0670|\u0640/g;
/** Letters whose stroke or ligature Unicode does not take apart. */
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', æ: 'ae', œ: 'oe' };

/** Equal for texts that differ only in letter case or outer spaces. */
export function caseless(text: string): string {
  // The trip through upper case joins "ß" with "ss"; a Greek final sigma depends on its neighbours.
  return text.trim().toLowerCase().toUpperCase().toLowerCase().replaceAll('ς', 'σ').normalize('NFC');
}

/** What search compares: no letter case and no accents. */
export function searchable(text: string): string {
  return caseless(text.normalize('NFKD'))
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(/[øłđħæœ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

/** One text to search several fields in. No query can span two: none may hold this separator. */
export function searchableFields(fields: (string | null)[]): string {
  return fields.flatMap((field) => (field ? searchable(field) : [])).join('\u001f');
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}

/** An invite or recovery code as stored, from one typed in any case, with spaces or dashes. */
export function bareCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\s\u200b-\u200f\u2010-\u2015−-]/g, '')
    .toUpperCase();
}
