import { fetchMedia } from '@stockbook/device/media/download-media';
import type { Attachment } from '@stockbook/domain/model/attachment';
import { localDay } from '@stockbook/domain/values/day';
import { refuse } from '@stockbook/domain/values/refusal';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/features/account/session-context';
import type { NamedFile } from '@/platform/share-file-types';
import { useDevice } from '@/services/device';
import { useFarm } from '@/services/farm';

export type MediaAttachment = Attachment & { mediaId: string };

export function hasMedia(attachment: Attachment): attachment is MediaAttachment {
  return attachment.mediaId !== undefined;
}

export function isPhoto(attachment: Attachment): attachment is MediaAttachment {
  return attachment.kind === 'photo' && hasMedia(attachment);
}

const LOOK_AGAIN_MS = 10_000;

/** A picture's address on this phone. One that is not here yet is fetched first, and kept. */
export function useMediaUri(mediaId = ''): UseQueryResult<string> {
  const device = useDevice();
  const api = useApi();
  const key = { farmId: useFarm().farmId, mediaId };
  return useQuery({
    queryKey: ['media', key],
    queryFn: async () => {
      const kept = await device.mediaFiles.uri(key);
      if (kept) return kept;
      await fetchMedia(device, api, key);
      return (await device.mediaFiles.uri(key)) ?? refuse('', 'This could not be kept here.');
    },
    enabled: mediaId !== '',
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.status === 'error' && LOOK_AGAIN_MS,
  });
}

/** Gives a function that loads a photo or file for opening or sharing. */
export function useNamedFile(): (attachment: MediaAttachment) => Promise<NamedFile> {
  const { farmId, device } = useFarm();
  const api = useApi();
  return async ({ kind, mediaId, mediaType, text = 'File', createdAt }) => {
    const key = { farmId, mediaId };
    if (!(await device.mediaFiles.uri(key))) await fetchMedia(device, api, key);
    const bytes = (await device.mediaFiles.read(key)) ?? refuse('', 'This could not be read.');
    const photoName = `Photo ${localDay(createdAt)}.${mediaType === 'image/png' ? 'png' : 'jpg'}`;
    return { name: kind === 'photo' ? photoName : text, bytes, mimeType: mediaType };
  };
}
