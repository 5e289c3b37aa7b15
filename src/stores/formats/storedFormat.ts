import type { z } from 'zod';

/** The versioned shape of one kind of value on the device. It never embeds a live schema. */
export interface StoredFormat<Value> {
  /** Identifies the format in error reports. It is also the storage key of a persisted store. */
  name: string;
  /** Reads the current version. A new field needs a `.default()` or a migration. */
  schema: z.ZodType<Value>;
  /** `migrations[0]` converts version 1 to version 2, and so on. */
  migrations?: ((content: unknown) => unknown)[];
}

export function getFormatVersion({ migrations = [] }: StoredFormat<unknown>): number {
  return migrations.length + 1;
}

/** Migrates `content` from `version` to the current version, and validates it. */
export function parseStoredContent<Value>(
  format: StoredFormat<Value>,
  version: number,
  content: unknown,
): Value {
  const { name, schema, migrations = [] } = format;
  if (version > getFormatVersion(format)) {
    throw new RangeError(`Format ${name} has no version ${version}.`);
  }
  return schema.parse(
    migrations.slice(version - 1).reduce((previous, migrate) => migrate(previous), content),
  );
}

type DeepRequired<Value> = Value extends object
  ? { [Key in keyof Value]-?: DeepRequired<Value[Key]> }
  : Value;

type LosslessCheck<Live, Stored> = [Live, DeepRequired<Stored>] extends [Stored, DeepRequired<Live>]
  ? unknown
  : 'The stored schema and the live type differ in a field, an enum value or a union member.';

/**
 * Returns the schema unchanged, and compiles only if its output is exactly `Live`. zod strips
 * unknown keys, so a field that only the live type has would be lost on each restart.
 */
export function defineStoredSchema<Live>() {
  return <Schema extends z.ZodType<Live>>(
    schema: Schema & LosslessCheck<Live, z.output<Schema>>,
  ): Schema => schema;
}
