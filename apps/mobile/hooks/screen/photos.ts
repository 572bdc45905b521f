import { useEffect, useState } from 'react';
import { dropPhotoCopy } from '@/lib/platform/photo-copies';
import { pickPhotos, shrinkPhoto, type PhotoSource } from '@/lib/platform/photos';
import { useAction } from './actions';

type PhotoProblem = { denied: PhotoSource } | { message: string };

/**
 * Picks up to `room` photos and resizes them. One that fails is reported, and the others are kept.
 * The files are not encrypted, so they last only as long as the screen.
 */
export function usePhotoPicker(room: number, onPicked: (uris: string[]) => unknown) {
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const [isShrinking, setIsShrinking] = useState(false);
  const [copies] = useState(() => new Set<string>());
  useEffect(() => () => copies.forEach(dropPhotoCopy), [copies]);

  const { run, isBusy } = useAction(async (source: PhotoSource) => {
    setProblem(null);
    const photos = await pickPhotos(source, room);
    if (photos === 'denied') return setProblem({ denied: source });
    if (photos.length > room)
      setProblem({ message: `There is room for ${room} more, so the rest were left out.` });
    const uris: string[] = [];
    setIsShrinking(true);
    for (const photo of photos.slice(0, room)) {
      try {
        uris.push(await shrinkPhoto(photo));
      } catch {
        setProblem({
          message: `${photo.fileName ?? 'That file'} could not be read as an image. Try a JPEG or PNG.`,
        });
      }
    }
    setIsShrinking(false);
    for (const uri of uris) copies.add(uri);
    if (uris.length > 0) await onPicked(uris);
  });
  return { pick: run, isBusy, isShrinking, problem };
}
