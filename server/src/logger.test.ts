import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { database } from '../tests/support/test-store.ts';
import { createLogger } from './logger.ts';

describe('the logger', () => {
  it("logs a failed query's SQLSTATE but not its bound parameters", async () => {
    const lines: string[] = [];
    const logger = createLogger('error', { write: (line) => lines.push(line) });

    await database.execute(sql`select ${'secret-value'}::text, 1 / 0`).catch((error: unknown) => {
      logger.error({ err: error }, 'Query failed');
    });

    expect(lines.join()).toContain('"code":"22012"');
    expect(lines.join()).not.toContain('secret-value');
  });
});
