import * as api from '@spotlit/common/api';

import type { Account } from './accounts';

export async function createBackendOpening(
  { client }: Account,
  overrides: Partial<api.OpeningRequest> = {},
): Promise<api.Opening> {
  const { data: positions } = await api.listPositions({ client });
  const position = positions.find(({ title }) => title.en === 'Backend Developer')!;
  const { data } = await api.createOpening({
    client,
    body: {
      positionId: position.id,
      title: 'Payments Engineer',
      cityCode: 'shanghai',
      language: 'en',
      questionCount: 5,
      ...overrides,
    },
  });
  return data;
}
