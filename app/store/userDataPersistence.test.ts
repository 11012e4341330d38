import * as v from 'valibot';
import { createStore } from 'zustand';
import { InMemoryStorage } from '../../dev/fakes/InMemoryStorage';
import { persistUserData } from './userDataPersistence';

test('nothing is written before hydration', async () => {
  const userStorage = new InMemoryStorage();
  const store = createStore(() => ({ note: '' }));
  const format = { key: 'notes', version: 1, schema: v.object({ note: v.string() }) };
  const persistence = persistUserData(store, format, { userStorage });

  store.setState({ note: 'Typed too early' });
  await persistence.getState().saveData();

  expect(userStorage.items.size).toBe(0);
});
