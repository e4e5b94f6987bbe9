import { and, eq, inArray } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { assertCompleted } from './access.ts';
import { updateApplication } from './progress.ts';
import type { DecisionChange } from './schemas.ts';
import { applications, type ApplicationRow } from './tables.ts';

interface Decider {
  companyId: string;
  /** Null for a decision that the company's own system reports. */
  userId: string | null;
}

/** Without `decisionVersion`, the change replaces whichever decision is stored. */
type RequestedChange = Omit<DecisionChange, 'decisionVersion'> & { decisionVersion?: number };

async function applyChange(
  transaction: Dependencies,
  application: ApplicationRow,
  { decision, decisionVersion = application.decisionVersion }: RequestedChange,
  userId: string | null,
): Promise<ApplicationRow> {
  assertCompleted(application);
  // A repeated request, or a colleague who agrees, overwrites nothing.
  if (application.decision === decision) return application;
  if (decisionVersion !== application.decisionVersion) {
    throw new ConflictError(
      'decision_conflict',
      `decisionVersion ${decisionVersion} != ${application.decisionVersion} for application ${application.id}`,
      { applicationId: application.id, name: application.candidateName },
    );
  }
  return updateApplication(transaction, application.id, {
    decision,
    decisionVersion: decisionVersion + 1,
    decidedBy: decision && userId,
    decidedAt: decision && transaction.clock.now(),
  });
}

/** Applies all of `changes` or none, and returns each application's stored decision and version. */
export function decideApplications(
  dependencies: Dependencies,
  { companyId, userId }: Decider,
  changes: RequestedChange[],
): Promise<DecisionChange[]> {
  return runInTransaction(dependencies, async (transaction) => {
    const applicationIds = changes.map((change) => change.applicationId);
    // A fixed lock order keeps two overlapping bulk decisions from deadlocking.
    const rows = await transaction.db
      .select()
      .from(applications)
      .where(and(eq(applications.companyId, companyId), inArray(applications.id, applicationIds)))
      .orderBy(applications.id)
      .for('no key update');

    const results: DecisionChange[] = [];
    for (const change of changes) {
      const application = rows.find(({ id }) => id === change.applicationId);
      if (!application) throw new NotFoundError('application');
      const { id, decision, decisionVersion } = await applyChange(
        transaction,
        application,
        change,
        userId,
      );
      results.push({ applicationId: id, decision, decisionVersion });
    }
    return results;
  });
}
