export { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
