import { DatabaseError } from 'pg';

const SQL_STATES = {
  uniqueViolation: '23505',
  deadlock: '40P01',
  lockTimeout: '55P03',
  unknownDatabase: '3D000',
  unknownTable: '42P01',
} as const;

/** Tells whether an error, or any of its causes, is a PostgreSQL error with the named SQLSTATE. */
export function hasSqlState(error: unknown, name: keyof typeof SQL_STATES): boolean {
  if (error instanceof DatabaseError) return error.code === SQL_STATES[name];
  return error instanceof Error && hasSqlState(error.cause, name);
}
