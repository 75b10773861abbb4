import { z } from 'zod';

export const SCHEMA_VERSION = 1;

const currentVersionSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION) });

export function serializeValue(value: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...value });
}

/** Throws unless `json` has the current `schemaVersion` and matches `schema`. */
export function validateValue<T>(json: unknown, schema: z.ZodType<T>): T {
  currentVersionSchema.parse(json);
  return schema.parse(json);
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
