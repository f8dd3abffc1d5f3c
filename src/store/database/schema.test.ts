import mapValues from 'lodash-es/mapValues';

import { migrations, schema } from './schema';

it('has migrations from version 1 to the schema version', () => {
  expect(migrations).toMatchObject({ minVersion: 1, maxVersion: schema.version });
});

// If this fails, raise the schema version and add a migration instead of updating the snapshot.
it('keeps the columns of a schema version fixed', () => {
  const columnsByTable = mapValues(schema.tables, table =>
    table.columnArray.map(
      ({ name, type, isOptional }) => `${name}${isOptional ? '?' : ''}: ${type}`,
    ),
  );

  expect(columnsByTable).toMatchSnapshot(`version ${schema.version}`);
});
