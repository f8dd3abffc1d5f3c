import type { ColumnSchema } from '@nozbe/watermelondb';
import snakeCase from 'lodash-es/snakeCase';

interface ColumnOptions extends Pick<ColumnSchema, 'isOptional' | 'isIndexed'> {
  /** Defaults to the field name in snake_case. */
  readonly name?: string;
  /** A `json` field is stored as text. */
  readonly type: ColumnSchema['type'] | 'json';
}

export interface Column extends ColumnOptions {
  readonly name: string;
  readonly fieldName: string;
}

/** Maps a domain record to a table, with one column for each field. */
export interface Table<Item> {
  readonly name: string;
  readonly columns: readonly Column[];
  /** Returns the primary key of `record`. */
  readonly getId: (record: Item) => string;
}

export function defineTable<Item>(
  name: string,
  getId: (record: Item) => string,
  fields: Record<keyof Item, ColumnOptions>,
): Table<Item> {
  const columns = Object.entries<ColumnOptions>(fields).map(([fieldName, options]) => ({
    ...options,
    fieldName,
    name: options.name ?? snakeCase(fieldName),
  }));
  return { name, columns, getId };
}
