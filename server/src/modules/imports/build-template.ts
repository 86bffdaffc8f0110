import { BYTE_ORDER_MARK, formatCsvLines } from '../exports/csv-format.ts';
import type { Store } from '../stores/tables.ts';
import { TILLSIDE_LAYOUTS } from './layouts/all-layouts.ts';
import type { EntityType } from './schemas.ts';

export function buildTemplate(entityType: EntityType, store: Store): string {
  const columns = Object.values(TILLSIDE_LAYOUTS[entityType].columns);
  const rows = [
    columns.map(({ headers }) => headers[0]),
    columns.map(({ example }) => example ?? null),
  ];
  return BYTE_ORDER_MARK + formatCsvLines(rows, store);
}
