import { attachmentsOf } from '@stockbook/device/attachments/read-attachments';
import type { Attachment } from '@stockbook/domain/model/attachment';
import { useState } from 'react';
import { useFarmQuery } from '@/services/farm-query';
import { isPhoto, type MediaAttachment } from './use-media';

/** Two rows of photos, and as many of the rest. */
const AT_FIRST = 6;

interface LatestAttachments {
  photos: MediaAttachment[];
  others: Attachment[];
  error: Error | null;
  /** Absent when there are none. */
  showOlder?: () => void;
}

/** Newest first. */
export function useAttachments(parentId: string): LatestAttachments {
  const [most, setMost] = useState(AT_FIRST);
  const { data = [], error } = useFarmQuery(
    ['attachments', parentId, most],
    (device, farmId) => attachmentsOf(device, farmId, parentId, most + 1),
    { keepPrevious: true },
  );
  const [photos, others] = [data.filter(isPhoto), data.filter(({ kind }) => kind !== 'photo')];
  const showOlder =
    Math.max(photos.length, others.length) > most ? () => setMost(most * 4) : undefined;
  return { photos: photos.slice(0, most), others: others.slice(0, most), error, showOlder };
}

/** Goes beside a link to the parent's screen, which then opens whole, with nothing to jump. */
export function ReadAttachmentsAhead({ parentId }: { parentId: string }): null {
  useAttachments(parentId);
  return null;
}
