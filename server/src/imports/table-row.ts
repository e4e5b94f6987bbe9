export interface TableRow {
  /** The row's number as a spreadsheet shows it, starting at 1. */
  rowNumber: number;
  cells: string[];
}
