/** Equal for texts that differ only in letter case or outer spaces. */
export function caseless(text: string): string {
  // The trip through upper case joins "ß" with "ss"; a Greek final sigma depends on its neighbours.
  return text.trim().toLowerCase().toUpperCase().toLowerCase().replaceAll('ς', 'σ').normalize('NFC');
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
