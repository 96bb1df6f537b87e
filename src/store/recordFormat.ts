/** Raise this, and migrate the older data in `parseRecord`, whenever a stored type changes. */
const FORMAT_VERSION = 1;

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

export function parseRecord<Data>(text: string): Data {
  const record = JSON.parse(text) as { formatVersion: number; data: Data };
  if (record.formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `Unsupported formatVersion ${record.formatVersion}, expected ${FORMAT_VERSION}`,
    );
  }
  return record.data;
}
