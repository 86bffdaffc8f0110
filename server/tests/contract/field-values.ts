import { randomUUID } from 'node:crypto';
import type { Field, Schema } from './operations.ts';

const VALUES_BY_TYPE = { string: 'text', integer: 1, boolean: true, array: [[]], object: {} };

const INVALID_VALUES_BY_FORMAT: Partial<Record<string, string[]>> = {
  uuid: ['1', '\0'],
  email: ['ada@', 'ada\0@example.com'],
  date: ['2026-02-30', '0000-01-01', '9999-12-31'],
  'date-time': ['2026-10-21', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  binary: ['text instead of a file'],
};

const EXTREME_VALUES_BY_FORMAT: Partial<Record<string, unknown[]>> = {
  date: ['1970-01-01', '2999-12-31'],
  'date-time': ['1970-01-01T00:00:00Z', '2999-12-31T23:59:59.999999999Z'],
  binary: [Buffer.alloc(0), Buffer.alloc(100), Buffer.from('ffd8ffe000104a464946', 'hex')],
};

/** Each has a meaning in SQL, in a LIKE pattern or in an array literal. */
const SPECIAL_CHARACTERS = `%_\\'"{$1},`;

/** NFKC normalization expands this ligature to 18 characters. */
const EXPANDING_CHARACTER = '\uFDFA';

/** Returns values that the field's schema does not permit. */
export function listInvalidValues({ key, schema, isJson }: Field): unknown[] {
  const { type, format = '', minimum, maximum, maxLength, maxItems } = schema;
  const values: unknown[] = [...(INVALID_VALUES_BY_FORMAT[format] ?? [])];

  if (isJson) {
    const otherTypes = Object.entries(VALUES_BY_TYPE).filter(([name]) => name !== type);
    values.push(...otherTypes.map(([, value]) => value));
  } else if (!key.startsWith('path.')) {
    values.push(['repeated', 'parameter']);
  }
  if (schema.enum) values.push('constructor');
  if (type === 'integer') values.push(1.5, 2 ** 53, 1e308);
  if (minimum !== undefined) values.push(minimum - 1);
  if (maximum !== undefined) values.push(maximum + 1);
  if (maxLength !== undefined) values.push('x'.repeat(maxLength + 1));
  if (maxItems !== undefined) values.push(new Array(maxItems + 1).fill(null));
  if (key === 'query.cursor') values.push('text', '9.text', ...buildCursors(['\0', null, 1e308]));
  return values;
}

/** Returns values at the limits of the field's schema, which an operation may accept or reject. */
export function listExtremeValues({ key, schema, isJson }: Field): unknown[] {
  if (key === 'query.cursor') {
    return buildCursors(['\uD800', Number.MAX_SAFE_INTEGER, '0000-01-01', '2999-12-31T23:59:59Z']);
  }
  return [...(isJson ? [null] : []), ...listLimitValues(schema)];
}

function listLimitValues(schema: Schema): unknown[] {
  const { type, format, minimum, maximum, maxLength = 1000 } = schema;
  if (schema.enum) return schema.enum;
  if (format) return EXTREME_VALUES_BY_FORMAT[format] ?? [];
  if (type === 'integer') return [minimum, maximum];
  if (type === 'array') return [[]];
  if (type !== 'string') return [];
  return ['', 'a\0b', 'a\uD800b', SPECIAL_CHARACTERS.padEnd(maxLength, EXPANDING_CHARACTER)];
}

/** Returns each cursor twice, because a searchable list prefixes it with a segment index. */
function buildCursors(sortValues: unknown[]) {
  return sortValues
    .map((value) => Buffer.from(JSON.stringify([value, randomUUID()])).toString('base64url'))
    .flatMap((cursor) => [cursor, `0.${cursor}`]);
}
