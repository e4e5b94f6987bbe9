export { useCountdown } from '@spotlit/common/hooks/useCountdown';
