import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createRulesEnvironment } from '../support/rules';

let environment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});

afterAll(() => environment.cleanup());

describe.each(['wines', 'wineries'])('a guest’s query of %s', name => {
  const getCollection = () => environment.unauthenticatedContext().firestore().collection(name);

  test('may return 100 documents', () => assertSucceeds(getCollection().limit(100).get()));

  test('may not return 101', () => assertFails(getCollection().limit(101).get()));

  test('needs a limit', () => assertFails(getCollection().get()));
});
