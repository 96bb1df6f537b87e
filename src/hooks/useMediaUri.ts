import { useEffect, useEffectEvent, useState } from 'react';

import { loadMediaUri } from '@/actions/media';
import type { MediaKind } from '@/lib/mediaPaths';
import type { Photo, Signature } from '@/lib/orders';

import { useDriver, useDriverState } from './useDriver';

interface MediaUriState {
  uri: string | null;
  isLoading: boolean;
}

/** Loads the image of `record`, and retries on reconnect. Key the caller by `record.id`. */
export function useMediaUri(kind: MediaKind, record: Photo | Signature): MediaUriState {
  const driver = useDriver();
  const isOnline = useDriverState((state) => state.isOnline);
  const [state, setState] = useState<MediaUriState>({ uri: null, isLoading: true });
  const loadUri = useEffectEvent(() => loadMediaUri(driver, kind, record).catch(() => null));
  const isLoaded = state.uri !== null;

  useEffect(() => {
    if (isLoaded) return;
    let isCurrent = true;
    void loadUri().then((uri) => {
      if (isCurrent) setState({ uri, isLoading: false });
    });
    return () => {
      isCurrent = false;
    };
  }, [isLoaded, isOnline]);

  return state;
}
