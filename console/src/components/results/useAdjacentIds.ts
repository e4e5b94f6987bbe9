import { useState } from 'react';

/**
 * The ids before and after currentId. When a decision removes the current row from a filtered
 * list, they are the neighbours of the index that it last had.
 */
export function useAdjacentIds(
  ids: string[],
  currentId: string | undefined,
): { previousId?: string; nextId?: string } {
  const index = currentId === undefined ? -1 : ids.indexOf(currentId);
  const [lastIndex, setLastIndex] = useState(0);
  if (index !== -1 && index !== lastIndex) setLastIndex(index);

  if (index !== -1) return { previousId: ids[index - 1], nextId: ids[index + 1] };
  const gapIndex = Math.min(lastIndex, ids.length);
  return { previousId: ids[gapIndex - 1], nextId: ids[gapIndex] ?? ids[0] };
}
