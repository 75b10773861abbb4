type IdentifiedRecord = { id: string };

/** Replaces the record with `record.id`, or appends `record` when there is none. */
export function upsertRecord<T extends IdentifiedRecord>(records: T[], record: T): T[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((current) => (current.id === record.id ? record : current))
    : [...records, record];
}

export function omitRecord<T extends IdentifiedRecord>(records: T[], recordId: string | undefined): T[] {
  return records.filter(({ id }) => id !== recordId);
}

/** Returns the records with the given ids, in the order of `records`. */
export function pickRecords<T extends IdentifiedRecord>(records: T[], recordIds: string[]): T[] {
  const pickedIds = new Set(recordIds);
  return records.filter(({ id }) => pickedIds.has(id));
}

export function indexRecords<T extends IdentifiedRecord>(records: T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}
