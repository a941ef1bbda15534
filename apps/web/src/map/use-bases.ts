import {
  type ImageBase,
  type TileBase,
  type TileSettings,
  tileUrlTemplate,
} from '@stockbook/domain/map/base';
import { currentImage } from '@stockbook/domain/map/pins';
import type { FarmImage } from '@stockbook/domain/model/map';
import { getMedia } from '@stockbook/protocol/media';
import { useMemo, useState } from 'react';
import { api } from '../api/client';

interface Bases {
  /** Undefined with no token, or once they have failed. */
  tiles?: TileBase;
  image?: ImageBase;
  tilesFailed: boolean;
  onTilesFail: () => void;
}

export function useBases(farmId: string, images: FarmImage[], settings: TileSettings): Bases {
  const [tilesFailed, setTilesFailed] = useState(false);
  const urlTemplate = tilesFailed ? undefined : tileUrlTemplate(settings);
  const picture = currentImage(images);
  return {
    tiles: useMemo(() => (urlTemplate ? { kind: 'tiles', urlTemplate } : undefined), [urlTemplate]),
    image: useMemo(() => {
      if (!picture) return undefined;
      const { mediaId, width, height } = picture;
      return {
        kind: 'image',
        uri: api.url(getMedia, { params: { farmId, mediaId } }),
        width,
        height,
      };
    }, [farmId, picture]),
    tilesFailed,
    onTilesFail: () => setTilesFailed(true),
  };
}
