import { appSchema, type ColumnSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import type { Column } from './Table';
import { TABLES } from './tables';

function createColumnSchema({ name, type, isOptional, isIndexed }: Column): ColumnSchema {
  return { name, type: type === 'json' ? 'string' : type, isOptional, isIndexed };
}

/**
 * A change to `TABLES` needs a higher `version` and an entry in `migrations` that reaches it.
 * WatermelonDB erases a database for which it finds no migration.
 */
export const schema = appSchema({
  version: 1,
  tables: TABLES.map(({ name, columns }) =>
    tableSchema({
      name,
      // WatermelonDB adds the id column itself.
      columns: columns.filter(column => column.name !== 'id').map(createColumnSchema),
    }),
  ),
});

export const migrations = schemaMigrations({ migrations: [] });
