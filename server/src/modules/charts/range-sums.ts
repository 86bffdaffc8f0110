import { type Column, sql, type SQLWrapper } from 'drizzle-orm';
import type { DateRange } from '../../calendar/periods.ts';
import type { StoreContext } from '../../context.ts';
import { sumOrZero } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';

/** Returns one sum per range, in the same order. */
export type RangeSumQuery = (context: StoreContext, ranges: DateRange[]) => Promise<number[]>;

/** Defines a query over a table with one row per store and date. */
export function defineRangeSumQuery(
  name: string,
  table: SQLWrapper & { storeId: Column; localDate: Column },
  expression: SQLWrapper,
): RangeSumQuery {
  const selectSums = definePreparedQuery(name, (database) =>
    database
      .select({
        sum: sql`(
          select ${sumOrZero(expression)} from ${table}
          where ${table.storeId} = ${sql.placeholder('storeId')}
            and ${table.localDate} between ranges.from_date and ranges.to_date)`.mapWith(Number),
      })
      .from(
        sql`unnest(${sql.placeholder('fromDates')}::date[], ${sql.placeholder('toDates')}::date[])
          with ordinality as ranges (from_date, to_date, position)`,
      )
      .orderBy(sql`ranges.position`),
  );

  return async ({ database, store }, ranges) => {
    const rows = await selectSums(database, {
      storeId: store.id,
      fromDates: ranges.map((range) => range.from),
      toDates: ranges.map((range) => range.to),
    });
    return rows.map((row) => row.sum);
  };
}
