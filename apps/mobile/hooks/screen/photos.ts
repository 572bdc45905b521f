import { FILE_TYPES, LIMITS, isPdf, t } from '@fundbook/shared';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { watchDroppedFiles } from '@/lib/platform/dropped-files';
import { dropPhotoCopy } from '@/lib/platform/photo-copies';
import { withWayBack } from '@/lib/platform/photo-recovery';
import { pickPhotos, shrinkPhoto, type Photo, type PhotoSource } from '@/lib/platform/photos';
import { contentAt } from '@/lib/platform/picked-files';
import { useAction } from './actions';
import { usePickingScreen } from './photo-recovery';

type PhotoProblem = 'denied' | { message: string };

const unreadable = ({ fileName }: Photo) =>
  fileName
    ? t('{fileName} could not be read as an image. Try a JPEG or PNG.', { fileName })
    : t('That file could not be read as an image. Try a JPEG or PNG.');

const claimsToBePdf = ({ mimeType, fileName }: Photo) =>
  mimeType === FILE_TYPES.pdf || /\.pdf$/i.test(fileName ?? '');

async function problemOfPdf({ uri, fileName }: Photo): Promise<string | undefined> {
  const name = fileName ?? t('PDF');
  const content = await contentAt(uri);
  if (content.size > LIMITS.imageBytes)
    return t('{name} is too large. A receipt can be at most 5 MB.', { name });
  return isPdf(await content.bytes()) ? undefined : t('{name} could not be read as a PDF.', { name });
}

/** Answers the URI of what to keep, or why nothing can be. */
async function prepared(file: Photo, takesPdfs: boolean): Promise<string | { message: string }> {
  if (!takesPdfs || !claimsToBePdf(file)) return shrinkPhoto(file);
  const message = await problemOfPdf(file);
  if (!message) return file.uri;
  dropPhotoCopy(file.uri);
  return { message };
}

/**
 * Takes up to `room` files that are picked, dropped or pasted, and resizes the photos. One that fails is reported,
 * and the others are kept. The files are not encrypted, so they last only as long as the screen.
 */
export function usePhotoPicker(
  room: number,
  onPicked: (uris: string[]) => unknown,
  { takesPdfs = false } = {},
) {
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const [isShrinking, setIsShrinking] = useState(false);
  const [copies] = useState(() => new Set<string>());
  useEffect(() => () => copies.forEach(dropPhotoCopy), [copies]);

  const { run, isBusy } = useAction(async (choose: () => Promise<Photo[] | 'denied'>) => {
    setProblem(null);
    const photos = await choose();
    if (photos === 'denied') return setProblem(photos);
    if (photos.length > room)
      setProblem({
        message: t('There is room for {room, number} more, so the rest were left out.', { room }),
      });
    for (const { uri } of photos.slice(room)) dropPhotoCopy(uri);
    const uris: string[] = [];
    setIsShrinking(true);
    for (const photo of photos.slice(0, room)) {
      const outcome = await prepared(photo, takesPdfs).catch(() => ({ message: unreadable(photo) }));
      if (typeof outcome === 'string') uris.push(outcome);
      else setProblem(outcome);
    }
    setIsShrinking(false);
    for (const uri of uris) copies.add(uri);
    if (uris.length > 0) await onPicked(uris);
  });
  const add = (photos: Photo[]) => run(async () => photos);
  const isFocused = useIsFocused();
  const addDropped = useEffectEvent(add);
  useEffect(() => (isFocused ? watchDroppedFiles((files) => addDropped(files)) : undefined), [isFocused]);
  const screen = usePickingScreen(add);
  const pick = (source: PhotoSource) =>
    run(() => withWayBack(screen, () => pickPhotos(source, room, takesPdfs)));
  return { pick, isBusy, isShrinking, problem };
}
