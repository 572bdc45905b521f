import { t } from '@fundbook/shared';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { watchDroppedFiles } from '@/lib/platform/dropped-files';
import { dropPhotoCopy } from '@/lib/platform/photo-copies';
import { withWayBack } from '@/lib/platform/photo-recovery';
import { pickPhotos, shrinkPhoto, type Photo, type PhotoSource } from '@/lib/platform/photos';
import { useAction } from './actions';
import { usePickingScreen } from './photo-recovery';

type PhotoProblem = 'denied' | { message: string };

const unreadable = ({ fileName }: Photo) =>
  fileName
    ? t('{fileName} could not be read as an image. Try a JPEG or PNG.', { fileName })
    : t('That file could not be read as an image. Try a JPEG or PNG.');

/**
 * Takes up to `room` photos that are picked, dropped or pasted, and resizes them. One that fails is reported,
 * and the others are kept. The files are not encrypted, so they last only as long as the screen.
 */
export function usePhotoPicker(room: number, onPicked: (uris: string[]) => unknown) {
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
      try {
        uris.push(await shrinkPhoto(photo));
      } catch {
        setProblem({ message: unreadable(photo) });
      }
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
  const pick = (source: PhotoSource) => run(() => withWayBack(screen, () => pickPhotos(source, room)));
  return { pick, isBusy, isShrinking, problem };
}
