import { useRef, useState } from 'react';

import { showErrorToast } from './toast';

/** While a promise from onPress is pending, further presses are ignored. A rejection is shown. */
export function useAsyncPress(onPress: () => unknown): {
  isPending: boolean;
  handlePress: () => void;
} {
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before the state above has rendered.
  const isLocked = useRef(false);

  function handlePress(): void {
    if (isLocked.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;

    isLocked.current = true;
    setIsPending(true);
    void result.catch(showErrorToast).finally(() => {
      isLocked.current = false;
      setIsPending(false);
    });
  }

  return { isPending, handlePress };
}
