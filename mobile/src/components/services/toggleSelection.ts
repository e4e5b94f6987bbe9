export function toggleSelection<Value>(selection: Value[], value: Value): Value[] {
  return selection.includes(value)
    ? selection.filter((item) => item !== value)
    : [...selection, value];
}
