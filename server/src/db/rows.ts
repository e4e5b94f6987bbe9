/** For a statement that always returns a row, such as INSERT ... RETURNING or an aggregate. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('expected 1 row, received 0');
  return row;
}
