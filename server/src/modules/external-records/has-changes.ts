import { isDeepStrictEqual } from 'node:util';

/** Tells whether assigning `fields` to `row` would change it. */
export function hasChanges<Row extends object>(row: Row, fields: Partial<Row>): boolean {
  return !isDeepStrictEqual(row, { ...row, ...fields });
}
