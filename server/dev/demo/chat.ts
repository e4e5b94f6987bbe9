import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/dependencies.ts';
import { askExpert } from '../../src/modules/chat/requests.ts';
import { sendMessage } from '../../src/modules/chat/sending.ts';
import { claimThread } from '../../src/modules/experts/assignment.ts';
import type { Account } from '../factories/accounts.ts';
import type { DemoAccounts } from './accounts.ts';

export async function seedChat(
  dependencies: Dependencies,
  { admin, recruiter, candidate, expert }: DemoAccounts,
): Promise<void> {
  /** A question with no replies stays in the queue. */
  async function createQuestion(
    owner: Account,
    question: string,
    replies: string[] = [],
  ): Promise<void> {
    const threadId = randomUUID();
    await askExpert(dependencies, owner, { threadId, text: question });
    if (replies.length > 0) await claimThread(dependencies, expert, threadId);
    for (const text of replies) {
      await sendMessage(
        dependencies,
        expert,
        { threadId, messageId: randomUUID() },
        { kind: 'text', text },
      );
    }
  }

  await createQuestion(admin, 'How long can probation last on a three-year contract?', [
    'Up to six months, and only once for the same employee.',
    'Pay during probation must be at least 80% of the agreed salary. Send me the draft if you would like me to check it.',
  ]);
  await createQuestion(candidate, 'How do I explain a one-year gap in my work history?', [
    'Give the reason in one sentence, then say what you did to stay current. What did you do that year?',
  ]);
  await createQuestion(
    recruiter,
    'A new hire has not signed their contract after three weeks. What is our risk?',
  );
}
