import { useOpenings } from '@spotlit/common/queries/openings';

const OPENING_COUNT = 2;

/** The open positions that the employer's Home shows. */
export function useLatestOpenings(): ReturnType<typeof useOpenings> {
  return useOpenings({ status: 'open', limit: OPENING_COUNT });
}
