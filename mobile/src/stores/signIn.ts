import type { AccountType } from '@spotlit/common/api';
import { create } from 'zustand';

interface SignInState {
  role: AccountType;
  /** The latest code that was sent and not yet used. */
  codeRequest: { phone: string; resendAtMs: number } | null;
  /** A link that was opened before the user could see it. It opens once they reach their tabs. */
  pendingHref: string | null;
}

export const useSignInStore = create<SignInState>(() => ({
  role: 'candidate',
  codeRequest: null,
  pendingHref: null,
}));
