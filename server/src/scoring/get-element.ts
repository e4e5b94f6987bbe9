/** Returns `elements.at(index)`, and throws if `index` is out of range. */
export function getElement<Element>(elements: readonly Element[], index: number): Element {
  // Indexing is several times faster than `at` in Node 20.
  const element = elements[index < 0 ? elements.length + index : index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${elements.length}`);
  }
  return element;
}
