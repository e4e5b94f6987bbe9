import { sql } from 'drizzle-orm';
import type { Dependencies } from '../../src/dependencies.ts';
import type { OpeningRow } from '../../src/modules/openings/tables.ts';

/**
 * Bulk-inserts applicants without videos, for tests and benchmarks. Of each ten, two are invited,
 * one has started and seven have a report: one of those is shortlisted and one rejected.
 */
export async function insertApplicants(
  { db }: Dependencies,
  opening: OpeningRow,
  applicantCount: number,
): Promise<void> {
  await db.execute(sql`
    with applicant as materialized (
      select n, gen_random_uuid() as user_id, gen_random_uuid() as interview_id,
        gen_random_uuid() as report_id, (n * 37) % 101 as score, n % 17 = 0 as is_partial,
        n % 10 >= 2 as has_started, n % 10 >= 3 as has_completed,
        now() - make_interval(mins => n) as activity_at, '+86' || (13700000000 + n) as phone,
        (array['王', '李', '张', '刘', '陈', '杨', '黄'])[n % 7 + 1] || chr(20000 + n % 3001) as name
      from generate_series(1, ${applicantCount}::int) as n
    ), new_users as (
      insert into users (id, account_type, role, display_name, language)
      select user_id, 'candidate', 'candidate', name, 'zh' from applicant where has_started
    ), new_interviews as (
      insert into interviews (id, candidate_id, position_id, opening_id, language, question_count,
        status, started_at, expires_at)
      select interview_id, user_id, ${opening.positionId}, ${opening.id}, 'zh', 3,
        case when has_completed then 'done' else 'in_progress' end, activity_at, now() + '1 day'
      from applicant where has_started
    ), new_reports as (
      insert into reports (id, interview_id, candidate_id, position_id, overall, competency_scores,
        answer_count, scored_count, typed_count, flagged_count, scorer_name, scorer_version)
      select report_id, interview_id, user_id, ${opening.positionId}, score,
        (select jsonb_agg(jsonb_build_object('competency', competency, 'score', score))
          from unnest(array['communication', 'teamwork', 'problem_solving']) as competency),
        3, case when is_partial then 2 else 3 end, 0, 0, 'bulk', '1'
      from applicant where has_completed
    )
    insert into applications (opening_id, company_id, invited_name, invited_phone, candidate_id,
      interview_id, started_at, report_id, completed_at, score, is_score_partial, progress,
      decision, review_requested_at, created_at, updated_at)
    select ${opening.id}, ${opening.companyId}, name, phone,
      case when has_started then user_id end, case when has_started then interview_id end,
      case when has_started then activity_at end, case when has_completed then report_id end,
      case when has_completed then activity_at end, case when has_completed then score end,
      has_completed and is_partial,
      case when has_completed then 'completed' when has_started then 'started' else 'invited' end,
      case n % 10 when 8 then 'shortlisted' when 9 then 'rejected' end,
      case when n % 50 = 7 then activity_at end, activity_at, activity_at
    from applicant
  `);
}
