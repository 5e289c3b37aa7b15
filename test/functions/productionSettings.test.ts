import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { inspect } from 'node:util';
import * as logger from 'firebase-functions/logger';
import { intersection, omit, uniq } from 'lodash';
import { SMTPServer } from 'smtp-server';
import { HOST } from '../../dev/stack/addresses';
import { createFunctions } from '../../functions/src/createFunctions';
import { createServices } from '../../functions/src/createServices';
import { auth } from '../support/admin';
import { createClientAddress } from '../support/callFunction';
import { createEmailAddress, createMember } from '../support/members';
import { replyWithChunks, startModelServer } from '../support/modelServer';
import { CALLABLE_ACCESS } from './accessMatrixFunctions';
import { createCallers, PRIVATE_TEXT } from './accessMatrixRecords';

jest.mock('firebase-functions/logger');

// The dev entry serves every callable from one function with every secret. These are the real ones.
const functions = createFunctions(createServices());

let modelServer;

async function runCallable(callable, data, member) {
  return callable.run({
    data,
    auth: member && { uid: member.uid, token: await auth.verifyIdToken(member.idToken) },
    rawRequest: { header: createClientAddress },
  });
}

function getDeclaredSecrets(name) {
  return functions[name].__endpoint.secretEnvironmentVariables.map(secret => secret.key);
}

/** Returns a list that receives the name of each environment variable that is read from now on. */
function recordEnvironmentReads() {
  const names = [];
  const environment = new Proxy(process.env, {
    get(target, name) {
      names.push(name);
      return target[name];
    },
  });
  jest.replaceProperty(process, 'env', environment);
  return names;
}

function readLog() {
  return inspect(logger.error.mock.calls, { depth: null, maxStringLength: null });
}

beforeAll(async () => {
  modelServer = await startModelServer();
});

beforeEach(() => {
  modelServer.setHandler(replyWithChunks(['Try a Malbec.']));
  jest.replaceProperty(process, 'env', { ...process.env, ...modelServer.settings });
  logger.error.mockClear();
});

afterEach(() => jest.restoreAllMocks());

afterAll(() => modelServer.close());

describe('secrets', () => {
  const secretNames = uniq(Object.keys(CALLABLE_ACCESS).flatMap(getDeclaredSecrets));

  test.each(Object.entries(CALLABLE_ACCESS))(
    '%s declares those that it reads',
    async (name, row) => {
      const callers = await createCallers();
      const fields = { ...(await row.createRecords?.(callers)), ...(await row.getFields?.()) };
      // With a stored questionId, sommelierChat would return the stored reply and not call the model.
      const request = omit(fields, 'questionId');
      const guestRequest = { ...request, ...(await row.getFields?.()) };
      const readNames = recordEnvironmentReads();

      await runCallable(
        functions[name],
        request,
        row.errors.owner ? callers.moderator : callers.owner,
      );
      // A guest's call can take another path, such as the per-client quota.
      if (!row.errors.guest) {
        await runCallable(functions[name], guestRequest);
      }

      expect(intersection(secretNames, readNames).sort()).toEqual(getDeclaredSecrets(name).sort());
    },
  );
});

describe('a missing setting', () => {
  test.each([
    ['HASH_SECRET', 'requestEmailCode'],
    ['SMTP_URL', 'requestEmailCode'],
    ['MAIL_FROM', 'requestEmailCode'],
    ['MODEL_BASE_URL', 'sommelierChat'],
    ['MODEL_NAME', 'sommelierChat'],
  ])('%s is named by %s', async (settingName, functionName) => {
    const member = await createMember();
    const request = await CALLABLE_ACCESS[functionName].getFields();
    delete process.env[settingName];

    await expect(runCallable(functions[functionName], request, member)).rejects.toMatchObject({
      code: 'unavailable',
      message: expect.stringContaining(settingName),
    });
    expect(readLog()).toContain(settingName);
  });
});

describe('the log', () => {
  test('omits the address and the code that a mail server quotes', async () => {
    const email = createEmailAddress();
    let code;
    const mailServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      async onData(stream, _session, callback) {
        [, code] = (await readText(stream)).match(/code is (\d{6})/);
        callback(new Error(`Rejected ${code} for ${email}`));
      },
    });
    const listener = mailServer.listen(0, HOST);
    await once(listener, 'listening');
    process.env.SMTP_URL = `smtp://${HOST}:${listener.address().port}`;

    await Promise.allSettled([runCallable(functions.requestEmailCode, { email })]);
    mailServer.close();

    expect(readLog()).toContain('SMTP delivery failed');
    expect(readLog()).not.toContain(email);
    expect(readLog()).not.toContain(code);
  });

  test('omits the chat text that a model server quotes', async () => {
    modelServer.setHandler(response =>
      response.writeHead(400).end(JSON.stringify({ error: { message: PRIVATE_TEXT } })),
    );

    const reply = runCallable(
      functions.sommelierChat,
      { text: PRIVATE_TEXT },
      await createMember(),
    );
    await expect(reply).rejects.toMatchObject({ code: 'unavailable' });

    expect(readLog()).toContain('Model request failed');
    expect(readLog()).not.toContain(PRIVATE_TEXT);
  });

  test('omits the message of an unexpected error', async () => {
    const email = createEmailAddress();
    const mail = { sendMail: () => Promise.reject(new TypeError(`Cannot send to ${email}`)) };
    const { requestEmailCode } = createFunctions({ ...createServices(), mail });

    await expect(runCallable(requestEmailCode, { email })).rejects.toMatchObject({
      code: 'internal',
    });

    expect(readLog()).toContain('requestEmailCode failed');
    expect(readLog()).not.toContain(email);
  });
});
