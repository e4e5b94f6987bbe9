import type { Network } from '@/devices/interfaces/network';

export const network: Network = {
  subscribe(_apiUrl, onChange) {
    const reportStatus = () => onChange(navigator.onLine);
    reportStatus();
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    return () => {
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
    };
  },
};
