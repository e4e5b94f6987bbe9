import { configureApiClient } from '@spotlit/common/api/client';
import { createQueryClient } from '@spotlit/common/api/queryClient';
import { retrySlowRequests } from '@spotlit/common/api/slowRequests';
import i18next from 'i18next';

import { hideToast, showErrorToast, showToast } from './components/ui/toast';
import { expireSession, useSessionStore } from './session';

export const API_URL: string = import.meta.env.VITE_API_URL ?? window.location.origin;

export const queryClient = createQueryClient(showErrorToast);

function setSlowRequestToastVisible(isVisible: boolean): void {
  const message = i18next.t('common.slowRequest');
  if (!isVisible) return hideToast(message);
  const action = { label: i18next.t('common.retry'), onClick: retrySlowRequests };
  showToast(message, { tone: 'warning', action });
}

export function startApiClient(): void {
  configureApiClient({
    baseUrl: API_URL,
    getToken: () => useSessionStore.getState().token,
    onUnauthorized: expireSession,
    onSlowRequestChange: setSlowRequestToastVisible,
  });
  useSessionStore.subscribe((session, previousSession) => {
    if (session.token !== previousSession.token) queryClient.clear();
  });
  // A sign-in or sign-out in another tab applies to this one too.
  window.addEventListener('storage', () => void useSessionStore.persist.rehydrate());
}
