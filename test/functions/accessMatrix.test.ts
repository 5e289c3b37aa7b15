import { DELETED_COLLECTIONS } from '@corklight/core/collections';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { isEqual, mapValues, omit } from 'lodash';
import { getPalateReference, getUserReference } from '../../functions/src/platform/users';
import { createFunctions } from '../../functions/src/createFunctions';
import { createServices } from '../../functions/src/createServices';
import { firestore } from '../support/admin';
import { callFunction } from '../support/callFunction';
import { buildDefaultCollection, OWNER_ID } from '../support/cellarRecords';
import { createRulesEnvironment, writeAsMember } from '../support/rules';
import { COLLECTION_ACCESS, OPERATIONS } from './accessMatrixCollections';
import {
  CALLABLE_ACCESS,
  EVENT_FUNCTION_NAMES,
  HTTP_FUNCTION_NAMES,
} from './accessMatrixFunctions';
import { createCallers, PRIVATE_TEXT } from './accessMatrixRecords';
import { ROLES } from './accessMatrixRoles';

describe('collections', () => {
  const REFERENCED_DOCUMENTS = {
    'users/owner': { status: 'active', role: 'member' },
    'users/other': { status: 'active', role: 'member' },
    'users/moderator': { status: 'active', role: 'moderator' },
    'wines/wine': {},
    [`cellarCollections/${buildDefaultCollection().id}`]: buildDefaultCollection(),
  };

  let environment;
  let clients;
  let server;

  function getPath(name, { document, documentId }) {
    return `${name}/${documentId ?? document.id ?? OWNER_ID}`;
  }

  function setTimeFields(document, time) {
    return mapValues(document, (value, key) => (key.endsWith('At') ? time : value));
  }

  function createOperations(role, name, row) {
    const client = clients[role];
    const reference = doc(client, getPath(name, row));
    const data = setTimeFields(row.document, serverTimestamp());
    // A synced record keeps its createdAt. A favorite or a match is rewritten as a whole.
    const changes = 'updatedAt' in data ? omit(data, 'createdAt') : data;
    const [field, value] = row.filter ?? ['userId', OWNER_ID];
    return {
      get: () => getDoc(reference),
      list: () => getDocs(query(collection(client, name), where(field, '==', value))),
      listAll: () => getDocs(collection(client, name)),
      create: () => writeAsMember(role, 'set', reference, data),
      update: () => writeAsMember(role, 'update', reference, changes),
      changeOwner: () => writeAsMember(role, 'update', reference, { ...changes, userId: 'other' }),
      delete: () => deleteDoc(reference),
    };
  }

  async function isAllowed(request) {
    try {
      await request;
      return true;
    } catch (error) {
      if (error.code === 'permission-denied') {
        return false;
      }
      throw error;
    }
  }

  async function findAllowedRoles(name, row, operationName) {
    const reference = server.doc(getPath(name, row));
    await (operationName === 'create'
      ? reference.delete()
      : reference.set(setTimeFields(row.document, new Date())));
    const allowedRoles = [];
    for (const role of ROLES) {
      if (await isAllowed(createOperations(role, name, row)[operationName]())) {
        allowedRoles.push(role);
      }
    }
    return allowedRoles;
  }

  beforeAll(async () => {
    environment = await createRulesEnvironment();
    clients = {
      guest: environment.unauthenticatedContext().firestore(),
      other: environment.authenticatedContext('other').firestore(),
      moderator: environment.authenticatedContext('moderator', { moderator: true }).firestore(),
      owner: environment.authenticatedContext(OWNER_ID).firestore(),
    };
    const { projectId } = environment;
    server = getFirestore(initializeApp({ projectId }, projectId));
    for (const [path, data] of Object.entries(REFERENCED_DOCUMENTS)) {
      await server.doc(path).set(data);
    }
  });

  afterAll(() => environment.cleanup());

  test.each(Object.entries(COLLECTION_ACCESS))('%s', async (name, row) => {
    const allow = {};
    for (const operationName of OPERATIONS) {
      const roles = await findAllowedRoles(name, row, operationName);
      if (roles.length > 0) {
        allow[operationName] = roles;
      }
    }
    expect(allow).toEqual(row.allow);
  });
});

describe('functions', () => {
  const functions = createFunctions(createServices());

  async function listOwnedReferences(userId) {
    const snapshots = await Promise.all(
      DELETED_COLLECTIONS.map(name =>
        firestore.collection(name).where('userId', '==', userId).get(),
      ),
    );
    const documents = snapshots.flatMap(snapshot => snapshot.docs);
    return [getUserReference(userId), ...documents.map(document => document.ref)];
  }

  async function readDocuments(references) {
    return (await firestore.getAll(...references)).map(document => document.data());
  }

  async function measureAccess(name, { createRecords, getFields }) {
    const callers = await createCallers();
    const recordFields = await createRecords?.(callers);
    const ownerId = callers.owner.uid;
    // Queries are slow in the emulator, and a new member owns only these two documents.
    const references = createRecords
      ? await listOwnedReferences(ownerId)
      : [getUserReference(ownerId), getPalateReference(ownerId)];
    const privateValues = [ownerId, callers.owner.email, PRIVATE_TEXT];
    const access = { errors: {}, readers: [], writers: [] };
    for (const role of ROLES) {
      const request = { ...recordFields, ...(await getFields?.()) };
      const documentsBefore = await readDocuments(references);
      const response = await callFunction(name, request, callers[role]).catch(error => {
        access.errors[role] = error.code;
        return error.message;
      });
      if (role === 'owner') {
        continue;
      }
      if (privateValues.some(value => JSON.stringify(response).includes(value))) {
        access.readers.push(role);
      }
      if (!isEqual(await readDocuments(references), documentsBefore)) {
        access.writers.push(role);
      }
    }
    return access;
  }

  test('every exported function has a row', () => {
    expect(
      [...Object.keys(CALLABLE_ACCESS), ...EVENT_FUNCTION_NAMES, ...HTTP_FUNCTION_NAMES].sort(),
    ).toEqual(Object.keys(functions).sort());
  });

  test.each(Object.entries(CALLABLE_ACCESS))('%s', async (name, row) => {
    const { errors, readers = [], writers = [] } = row;
    expect(await measureAccess(name, row)).toEqual({ errors, readers, writers });
  });

  test.each(EVENT_FUNCTION_NAMES)('%s has no public endpoint', name => {
    expect(functions[name].__endpoint).not.toHaveProperty('callableTrigger');
    expect(functions[name].__endpoint).not.toHaveProperty('httpsTrigger');
  });
});
