import { sql, type Column } from 'drizzle-orm';
import { customType, text } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { Given } from './prepared';

const inUtc = (moment: string) => new Date(moment).toISOString();

/** A moment, read and written as the ISO string that the contract uses. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  // ISO 8601 allows offsets that PostgreSQL refuses.
  toDriver: inUtc,
  fromDriver: inUtc,
});

export const binary = customType<{ data: Buffer<ArrayBuffer>; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (bytes) => Buffer.from(bytes),
});

export const DATABASE_TIME_MS = sql`(extract(epoch from clock_timestamp()) * 1000)::bigint`;

/** Text typed as one of the contract's enums. */
export const oneOf = <Value extends string>({ options }: z.ZodEnum<Record<Value, Value>>) =>
  text({ enum: options as [Value, ...Value[]] });

/** Like `inArray`, but as one parameter, so that the list may be of any length. */
export const isAmong = (column: Column, ids: readonly string[] | Given<string[]>) =>
  sql`${column} = any(${sql.param(ids)}::${sql.raw(column.getSQLType())}[])`;
