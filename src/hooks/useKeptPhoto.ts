import { useEffect, useState } from 'react';
import type { CompressedPhoto } from '../device/types';
import { readKeptPhoto } from '../stores/keptPhotos';

/** Null while the photo loads, or if there is none. A loaded photo outlives its file. */
export function useKeptPhoto(photoId: string): CompressedPhoto | null {
  const [loaded, setLoaded] = useState<{ photoId: string; photo: CompressedPhoto } | null>(null);
  useEffect(() => {
    let isCurrent = true;
    readKeptPhoto(photoId).then(
      base64 => isCurrent && setLoaded({ photoId, photo: { base64 } }),
      () => isCurrent && setLoaded(null),
    );
    return () => {
      isCurrent = false;
    };
  }, [photoId]);
  return loaded?.photoId === photoId ? loaded.photo : null;
}
