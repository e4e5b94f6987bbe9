import { fireEvent, render, renderHook, screen } from '@testing-library/react';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { useAdjacentIds } from '@/components/results/useAdjacentIds';
import { useShortcut, useShortcutSettings } from '@/hooks/useShortcut';

describe('useShortcut', () => {
  const onPress = vi.fn();

  beforeEach(() => {
    onPress.mockClear();
    useShortcutSettings.setState({ isEnabled: true });
    renderHook(() => useShortcut('reject', onPress));
  });

  test.each(['r', 'R'])('runs for the key %s', (key) => {
    fireEvent.keyDown(document.body, { key });

    expect(onPress).toHaveBeenCalledOnce();
  });

  test.each(['ctrlKey', 'metaKey', 'altKey', 'repeat'])('ignores an event with %s', (flag) => {
    fireEvent.keyDown(document.body, { key: 'r', [flag]: true });

    expect(onPress).not.toHaveBeenCalled();
  });

  test('ignores typing in a field', () => {
    render(<input />);

    fireEvent.keyDown(screen.getByRole('textbox'), { key: 'r' });

    expect(onPress).not.toHaveBeenCalled();
  });

  test('ignores keys while a dialog is open', () => {
    render(<dialog open />);

    fireEvent.keyDown(document.body, { key: 'r' });

    expect(onPress).not.toHaveBeenCalled();
  });

  test('ignores keys while shortcuts are turned off', () => {
    useShortcutSettings.setState({ isEnabled: false });

    fireEvent.keyDown(document.body, { key: 'r' });

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('useAdjacentIds', () => {
  const renderIds = (currentId: string) =>
    renderHook((ids) => useAdjacentIds(ids, currentId), { initialProps: ['a', 'b', 'c'] });

  test('has no next id after the last row', () => {
    expect(renderIds('c').result.current).toEqual({ previousId: 'b', nextId: undefined });
  });

  test('keeps the neighbours of a removed row', () => {
    const { result, rerender } = renderIds('b');

    rerender(['a', 'c']);

    expect(result.current).toEqual({ previousId: 'a', nextId: 'c' });
  });

  test('continues from the first row after the last one is removed', () => {
    const { result, rerender } = renderIds('c');

    rerender(['a', 'b']);

    expect(result.current).toEqual({ previousId: 'b', nextId: 'a' });
  });
});
