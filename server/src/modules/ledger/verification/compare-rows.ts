import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.ts';

/** Two SELECTs that must yield the same rows. A missing row equals a row of zeros. */
export interface Comparison {
  tableName: string;
  /** The names of both SELECTs' columns, in order. */
  columnNames: string[];
  /** How many leading columns identify a row. */
  keyColumnCount: number;
  stored: SQL;
  expected: SQL;
}

export type Difference = {
  tableName: string;
  /** Such as `product_id=… location_id=…`. */
  rowKey: string;
  columnName: string;
  /** Null when the row is missing. */
  stored: string | null;
  expected: string | null;
};

export async function compareRows(
  database: Database,
  comparison: Comparison,
): Promise<Difference[]> {
  const { tableName, columnNames, keyColumnCount, stored, expected } = comparison;
  const keyNames = columnNames.slice(0, keyColumnCount);
  const valueNames = columnNames.slice(keyColumnCount);
  const aliases = joinColumns(columnNames, (column) => column);
  const keyParts = joinColumns(
    keyNames.filter((name) => name !== 'store_id'),
    (column, name) => sql`${name}::text || '=' || ${column}`,
  );
  const valuePairs = joinColumns(
    valueNames,
    (column, name) => sql`(${name}, stored.${column}::text, expected.${column}::text)`,
  );

  const { rows } = await database.execute<Difference>(sql`
    select ${tableName}::text as "tableName", concat_ws(' ', ${keyParts}) as "rowKey",
      pair.name as "columnName", pair.stored_text as stored, pair.expected_text as expected
    from (${stored}) stored (${aliases})
    full join (${expected}) expected (${aliases}) using (${joinColumns(keyNames, (column) => column)})
    cross join lateral (values ${valuePairs}) pair (name, stored_text, expected_text)
    where row(stored.*) is distinct from row(expected.*)
      and coalesce(pair.stored_text, '0') <> coalesce(pair.expected_text, '0')
    order by "rowKey", "columnName"`);
  return rows;
}

function joinColumns(names: string[], buildItem: (column: SQL, name: string) => SQL): SQL {
  return sql.join(
    names.map((name) => buildItem(sql`${sql.identifier(name)}`, name)),
    sql`, `,
  );
}
