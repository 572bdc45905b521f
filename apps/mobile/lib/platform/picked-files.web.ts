import type { DroppedFile } from './dropped-files';
import { withAddresses } from './dropped-files.web';
import type { FileChoice, PickedContent } from './picked-files';

/** Answers whatever was picked, since `types` is only a hint here. Expo's image picker never answers for a PDF. */
export function pickFiles({ types, multiple, capture }: FileChoice): Promise<DroppedFile[]> {
  const settings = { type: 'file', accept: types.join(), multiple, hidden: true };
  const input = Object.assign(document.createElement('input'), settings);
  if (capture) input.setAttribute('capture', 'environment');
  // Safari on a phone loses the choice of an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    function answer() {
      input.remove();
      resolve(withAddresses(input.files ?? []));
    }
    input.addEventListener('change', answer);
    input.addEventListener('cancel', answer);
    input.click();
  });
}

export async function contentAt(uri: string): Promise<PickedContent> {
  const blob = await (await fetch(uri)).blob();
  return { size: blob.size, bytes: async () => new Uint8Array(await blob.arrayBuffer()) };
}
