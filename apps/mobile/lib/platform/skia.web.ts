import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

/** Must finish before Skia is imported. */
export async function prepareSkia(): Promise<void> {
  // Without WebGL, Skia would draw nothing and report nothing.
  const webgl = document.createElement('canvas').getContext('webgl');
  // eslint-disable-next-line lingui/no-unlocalized-strings -- never shown
  if (!webgl) throw new Error('This browser has no WebGL');
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  // Skia would remember a failed download until the page is reloaded, so it is handed a finished one.
  const download = await fetch(wasmUrl);
  if (!download.ok) throw new Error(download.statusText);
  const address = URL.createObjectURL(await download.blob());
  await LoadSkiaWeb({ locateFile: () => address }).finally(() => URL.revokeObjectURL(address));
}
