import { z } from 'zod';
import { createTextSchema } from '../../../http/validation.ts';
import { PhoneInput, User } from '../../accounts/schemas.ts';

export const StaffMember = z
  .object(
    User.pick({ id: true, role: true, displayName: true, phone: true, createdAt: true }).shape,
  )
  .meta({ id: 'StaffMember' });
export type StaffMember = z.infer<typeof StaffMember>;

export const StaffInput = z
  .object({
    phone: PhoneInput,
    displayName: createTextSchema(50),
    role: z.enum(['expert', 'operator']),
  })
  .meta({ id: 'StaffInput' });
export type StaffInput = z.infer<typeof StaffInput>;
