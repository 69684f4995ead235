import * as v from 'valibot';

/** How one kind of record is versioned and validated. */
export type RecordFormat<Value> = {
  formatVersion: number;
  schema: v.GenericSchema<unknown, Value>;
};

export type ReadResult<Value> =
  | { status: 'found'; value: Value }
  | { status: 'missing' }
  | { status: 'unreadable' };

export const encodeRecord = <Value>(
  format: RecordFormat<Value>,
  value: Value,
): string => JSON.stringify({ formatVersion: format.formatVersion, value });

export const decodeRecord = <Value>(
  format: RecordFormat<Value>,
  text: string,
): ReadResult<Value> => {
  const result = v.safeParse(
    v.pipe(
      v.string(),
      v.parseJson(),
      v.object({
        formatVersion: v.literal(format.formatVersion),
        value: format.schema,
      }),
    ),
    text,
  );
  return result.success
    ? { status: 'found', value: result.output.value }
    : { status: 'unreadable' };
};

export const getValueOr = <Value>(
  result: ReadResult<Value>,
  fallback: Value,
): Value => (result.status === 'found' ? result.value : fallback);
