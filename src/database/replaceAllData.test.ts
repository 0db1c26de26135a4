import { createTestDatabase } from '../../test/support/createTestDatabase';
import { createFamilyData } from '../../test/support/createFamilyData';
import { readAllData } from './readAllData';
import { replaceAllData } from './replaceAllData';

test('an empty database has no data', async () => {
  expect(readAllData(await createTestDatabase())).toBeNull();
});

test('reads back the data that it stored', async () => {
  const database = await createTestDatabase();

  replaceAllData(database, createFamilyData());

  expect(readAllData(database)).toStrictEqual(createFamilyData());
});

test('replacing with null returns to the state before setup', async () => {
  const database = await createTestDatabase();
  replaceAllData(database, createFamilyData());

  replaceAllData(database, null);

  expect(readAllData(database)).toBeNull();
});
