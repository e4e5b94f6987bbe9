import { count, sql } from 'drizzle-orm';
import type { Funnel } from '../analytics/schemas.ts';
import { applications, funnelCounts } from './tables.ts';

/** Selects a `Funnel`. The SQL function `update_funnel_counts` counts the same stages. */
export const funnelColumns = {
  invited: count(),
  started: count(applications.startedAt),
  completed: count(applications.completedAt),
  shortlisted: count(sql`case when ${applications.decision} = 'shortlisted' then 1 end`),
};

/** Selects the `Funnel` of the `openings` row of the enclosing query. It reads no application. */
export const openingFunnel = sql<Funnel>`(
  select json_build_object(
    'invited', coalesce(sum(invited), 0),
    'started', coalesce(sum(started), 0),
    'completed', coalesce(sum(completed), 0),
    'shortlisted', coalesce(sum(shortlisted), 0)
  )
  from ${funnelCounts} where opening_id = openings.id
)`;
