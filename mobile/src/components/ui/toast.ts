import { retrySlowRequests } from '@spotlit/common/api/slowRequests';
import i18next from 'i18next';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '@/i18n/getErrorMessage';

export interface ToastOptions {
  tone?: 'success' | 'info' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
}

const VISIBILITY_MS = 3500;
const VISIBILITY_WITH_ACTION_MS = 7000;

let isSlowRequestToastVisible = false;

/** Replaces the visible toast, if any. The default tone is success. */
export function showToast(message: string, options: ToastOptions = {}): void {
  isSlowRequestToastVisible = false;
  Toast.show({
    text1: message,
    props: options,
    autoHide: true,
    visibilityTime: options.action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: 'danger' });
}

export function setSlowRequestToastVisible(isVisible: boolean): void {
  if (isVisible) {
    const action = { label: i18next.t('common.retry'), onPress: retrySlowRequests };
    Toast.show({
      text1: i18next.t('common.slowRequest'),
      props: { tone: 'warning', action } satisfies ToastOptions,
      autoHide: false,
    });
  } else if (isSlowRequestToastVisible) {
    Toast.hide();
  }
  isSlowRequestToastVisible = isVisible;
}
