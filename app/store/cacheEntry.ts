import * as v from 'valibot';
import type { KeyValueStorage } from '@/services/services';

/** Increase when the shape of cached API data changes. Entries of another version are downloaded again. */
const CACHE_VERSION = 1;

const entrySchema = v.object({ version: v.literal(CACHE_VERSION), value: v.unknown() });

export function serializeCacheEntry(value: unknown): string {
  return JSON.stringify({ version: CACHE_VERSION, value });
}

/** Throws when `text` is not an entry of the current version. */
export function parseCacheEntry<Value>(text: string, isValid: (value: unknown) => value is Value): Value {
  const { value } = v.parse(entrySchema, JSON.parse(text));
  if (!isValid(value)) throw new Error(`Cache entry was rejected by ${isValid.name}`);
  return value;
}

/** Returns null for an entry that is missing, unreadable, corrupt or of another version. */
export async function readCacheEntry<Value>(
  storage: KeyValueStorage,
  key: string,
  isValid: (value: unknown) => value is Value,
): Promise<Value | null> {
  try {
    const text = await storage.getItem(key);
    return text === null ? null : parseCacheEntry(text, isValid);
  } catch {
    return null;
  }
}
