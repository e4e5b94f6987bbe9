export { useDebouncedValue } from '@spotlit/common/hooks/useDebouncedValue';
