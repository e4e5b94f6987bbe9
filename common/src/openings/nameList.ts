import type { InvitationPreview, Invitee } from '../api/generated';

export const NAME_LIST_LIMITS = {
  megabytes: 50,
  rowCount: 5000,
  textLength: 300_000,
  uploadTimeoutMs: 120_000,
};

export const PREVIEW_GROUPS = ['invitees', 'duplicates', 'problems'] as const;

export type PreviewEntry = InvitationPreview[keyof InvitationPreview][number];

interface InvitationPlan {
  /** The new invitees who fit in today's limit. */
  invitees: Invitee[];
  isOverLimit: boolean;
  skippedCount: number;
  /** True if no row is left to correct or to send another day. */
  isComplete: boolean;
}

export function planInvitations(
  preview: InvitationPreview,
  remainingCount?: number,
): InvitationPlan {
  const invitees = preview.invitees
    .slice(0, remainingCount)
    .map(({ phone, name }) => ({ phone, name }));
  const isOverLimit = invitees.length < preview.invitees.length;
  return {
    invitees,
    isOverLimit,
    skippedCount: preview.duplicates.length + preview.problems.length,
    isComplete: !isOverLimit && preview.problems.length === 0,
  };
}
