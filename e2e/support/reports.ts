import { callDevRoute, type Account } from './accounts';

/** Takes a whole interview on the server. `options` are those of the /dev/fixtures/report route. */
export function createReport(
  { user }: Account,
  options: object = {},
): Promise<{ interviewId: string; reportId: string }> {
  return callDevRoute('/fixtures/report', {
    candidateId: user.id,
    language: user.language,
    ...options,
  });
}
