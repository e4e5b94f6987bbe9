import type { Dependencies } from '../dependencies.ts';
import type { Page } from '../http/pagination.ts';
import { getFunnels } from '../modules/applications/funnel.ts';
import type { OpeningListItem, OpeningQuery } from '../modules/openings/schemas.ts';
import { listOpenings } from '../modules/openings/service.ts';

export async function listOpeningsWithFunnels(
  dependencies: Dependencies,
  companyId: string,
  query: OpeningQuery,
): Promise<Page<OpeningListItem>> {
  const { items, nextCursor } = await listOpenings(dependencies, companyId, query);
  const funnels = await getFunnels(
    dependencies,
    items.map(({ id }) => id),
  );
  return {
    items: items.flatMap((opening) => {
      const funnel = funnels.get(opening.id);
      return funnel ? [{ ...opening, funnel }] : [];
    }),
    nextCursor,
  };
}
