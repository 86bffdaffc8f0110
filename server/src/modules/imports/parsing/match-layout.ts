import { LAYOUTS, TILLSIDE_LAYOUTS } from '../layouts/all-layouts.ts';
import { type Layout, normalizeKeyword } from '../layouts/layout.ts';
import { RejectionError, truncateValue } from '../rejections.ts';
import type { EntityType } from '../schemas.ts';
import type { Table } from './table.ts';

const MAX_IGNORED_COLUMN_COUNT = 50;
/** The exports module writes the first set for orders and invoices, and the second for payments. */
const EXPORT_SIGNATURES = [
  ['Written off', 'Paid', 'Outstanding'],
  ['Applied', 'Unapplied'],
];

interface LayoutMatch {
  layout: Layout;
  matchedCount: number;
  missingHeader: string | undefined;
}

export function matchLayout(headers: string[], entityType: EntityType): Omit<Table, 'rows'> {
  const layout = selectLayout(headers.map(normalizeKeyword), entityType);
  const columns: Table['columns'] = new Map();
  const unknownHeaders: string[] = [];

  for (const [fieldIndex, header] of headers.entries()) {
    const key = layout.keysByHeader.get(normalizeKeyword(header));
    if (key === undefined) {
      if (header) unknownHeaders.push(truncateValue(header));
      continue;
    }
    const earlierColumn = columns.get(key);
    if (earlierColumn) {
      throw new RejectionError('duplicate_column', { column: header, value: earlierColumn.header });
    }
    columns.set(key, {
      header,
      fieldIndex,
      cellIndex: columns.size,
      type: layout.columns[key]?.type,
    });
  }
  // A platform's export has dozens of unused columns. In the user's own file one may be a typo.
  const ignoredColumns =
    layout.name === 'tillside' ? unknownHeaders.slice(0, MAX_IGNORED_COLUMN_COUNT) : [];
  return { layout, columns, ignoredColumns };
}

function selectLayout(names: string[], entityType: EntityType): Layout {
  const hasHeader = (header: string): boolean => names.includes(normalizeKeyword(header));
  if (EXPORT_SIGNATURES.some((signature) => signature.every(hasHeader))) {
    throw new RejectionError('tillside_export');
  }

  const matches = LAYOUTS.map((layout) => compareHeaders(layout, names)).sort(
    (left, right) => right.matchedCount - left.matchedCount,
  );
  const ownMatches = matches.filter(({ layout }) => layout.entityType === entityType);
  const closestMatch = ownMatches[0] ?? compareHeaders(TILLSIDE_LAYOUTS[entityType], names);
  const betterMatch = matches.find(
    ({ missingHeader, matchedCount }) => !missingHeader && matchedCount > closestMatch.matchedCount,
  );
  if (betterMatch)
    throw new RejectionError('wrong_entity_type', { value: betterMatch.layout.entityType });

  const completeMatch = ownMatches.find(({ missingHeader }) => !missingHeader);
  if (!completeMatch)
    throw new RejectionError('missing_column', { column: closestMatch.missingHeader });
  return completeMatch.layout;
}

function compareHeaders(layout: Layout, names: string[]): LayoutMatch {
  const keys = new Set(names.flatMap((name) => layout.keysByHeader.get(name) ?? []));
  const [missingKey = ''] =
    layout.requiredKeys.find((choices) => !choices.some((key) => keys.has(key))) ?? [];
  return { layout, matchedCount: keys.size, missingHeader: layout.columns[missingKey]?.headers[0] };
}
