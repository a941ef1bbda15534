import { readHerd } from '@stockbook/device/animals/read-herd';
import type { Herd } from '@stockbook/domain/animals/herd';
import type { UseQueryResult } from '@tanstack/react-query';
import { useFarmQuery } from '@/services/farm-query';

export function useHerd(): UseQueryResult<Herd> {
  return useFarmQuery(['herd'], readHerd);
}
