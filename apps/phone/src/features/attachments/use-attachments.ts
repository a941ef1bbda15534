import { attachmentsOf } from '@stockbook/device/attachments/read-attachments';
import type { Attachment } from '@stockbook/domain/model/attachment';
import { useState } from 'react';
import { useFarmQuery } from '@/services/farm-query';

/** Two rows of photos. */
const AT_FIRST = 6;

interface LatestAttachments {
  shown: Attachment[];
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
  const showOlder = data.length > most ? () => setMost(most * 4) : undefined;
  return { shown: data.slice(0, most), error, showOlder };
}

/** Goes beside a link to the parent's screen, which then opens whole, with nothing to jump. */
export function ReadAttachmentsAhead({ parentId }: { parentId: string }): null {
  useAttachments(parentId);
  return null;
}
