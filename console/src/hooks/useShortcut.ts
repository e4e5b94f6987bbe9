import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export const SHORTCUT_KEYS = { next: 'J', previous: 'K', shortlist: 'S', reject: 'R', undo: 'U' };

const TEXT_ENTRY_SELECTOR = 'textarea, select, input:not([type=checkbox], [type=radio])';

/** WCAG 2.1.4 requires that single-character shortcuts can be turned off. */
export const useShortcutSettings = create(
  persist(() => ({ isEnabled: true }), { name: 'console.shortcuts' }),
);

function isShortcutEvent({ target, repeat, altKey, ctrlKey, metaKey }: KeyboardEvent): boolean {
  if (repeat || altKey || ctrlKey || metaKey) return false;
  if (target instanceof Element && target.matches(TEXT_ENTRY_SELECTOR)) return false;
  return useShortcutSettings.getState().isEnabled && !document.querySelector('dialog[open]');
}

export function useShortcut(name: keyof typeof SHORTCUT_KEYS, onPress: () => void): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (isShortcutEvent(event) && event.key.toUpperCase() === SHORTCUT_KEYS[name]) onPress();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}
