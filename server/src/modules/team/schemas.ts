import { z } from 'zod';
import { createTextSchema } from '../../http/validation.ts';
import { CompanySummary, PhoneInput, Role } from '../accounts/schemas.ts';

export const TeamRole = z.enum(['employer_admin', 'recruiter']).meta({ id: 'TeamRole' });
export type TeamRole = z.infer<typeof TeamRole>;

const TeamMember = z
  .object({
    id: z.uuid(),
    displayName: z.string().nullable(),
    phone: z.string().nullable(),
    role: Role,
  })
  .meta({ id: 'TeamMember' });

const TeamSeat = z
  .object({ id: z.uuid(), phone: z.string(), role: TeamRole, createdAt: z.date() })
  .meta({ id: 'TeamSeat' });

const TeamJoinRequest = z
  .object({ id: z.uuid(), name: z.string(), phone: z.string().nullable(), createdAt: z.date() })
  .meta({ id: 'TeamJoinRequest' });

export const Team = z
  .object({
    members: z.array(TeamMember),
    /** Seats that wait for their number to sign in and accept. */
    seats: z.array(TeamSeat),
    /** Empty for a recruiter. */
    joinRequests: z.array(TeamJoinRequest),
  })
  .meta({ id: 'Team' });
export type Team = z.infer<typeof Team>;

export const SeatRequest = z
  .object({ phone: PhoneInput, role: TeamRole })
  .meta({ id: 'SeatRequest' });
export type SeatRequest = z.infer<typeof SeatRequest>;

const CreditCodeInput = z.string().max(64);

export const JoinRequestInput = z
  .object({ creditCode: CreditCodeInput, name: createTextSchema(50) })
  .meta({ id: 'JoinRequestInput' });
export type JoinRequestInput = z.infer<typeof JoinRequestInput>;

export const DisputeInput = z
  .object({ creditCode: CreditCodeInput, reason: createTextSchema(1000) })
  .meta({ id: 'DisputeInput' });
export type DisputeInput = z.infer<typeof DisputeInput>;

export const JoinRequestStatus = z.enum(['pending', 'declined']);
export type JoinRequestStatus = z.infer<typeof JoinRequestStatus>;

/** `upheld`: an operator released the credit code. `dismissed`: the company keeps it. */
export const DisputeStatus = z.enum(['open', 'upheld', 'dismissed']).meta({ id: 'DisputeStatus' });
export type DisputeStatus = z.infer<typeof DisputeStatus>;

const SeatOffer = z
  .object({ id: z.uuid(), company: CompanySummary, role: TeamRole })
  .meta({ id: 'SeatOffer' });

/** The ways into a company that are open to an employer who has none. */
export const JoinOptions = z
  .object({
    seats: z.array(SeatOffer),
    joinRequest: z.object({ company: CompanySummary, status: JoinRequestStatus }).nullable(),
    dispute: z.object({ creditCode: z.string(), status: DisputeStatus }).nullable(),
  })
  .meta({ id: 'JoinOptions' });
export type JoinOptions = z.infer<typeof JoinOptions>;
