import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WINDOW_WIDTH = 375;

/** True when a talent card has no room for a score ring beside its title, at the user's text size. */
export function useIsNarrowCard(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_WINDOW_WIDTH;
}
