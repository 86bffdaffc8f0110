/* eslint-disable @typescript-eslint/explicit-function-return-type --
   Drizzle derives row types from the inferred types of column builders. */
import { bigint, customType, timestamp } from 'drizzle-orm/pg-core';

// Column types are named after what they hold, like Drizzle's own.

/** Integer minor units. */
export const money = () => bigint({ mode: 'number' });

/** Millisecond precision, so that a value survives a round trip through a JavaScript Date. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** Orders rows that were inserted at the same instant. */
export const insertionSequence = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

/** Text in byte order, for which a B-tree index serves both sorting and prefix matching. */
export const byteOrderedText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });
