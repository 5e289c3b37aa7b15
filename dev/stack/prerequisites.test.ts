import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startTcpServer } from '../../test/support/tcpServer';
import { assertPortsAvailable, assertProgramsInstalled } from './prerequisites';

describe('assertProgramsInstalled', () => {
  let searchPath;

  function installProgram(name, exitCode = 0) {
    writeFileSync(path.join(searchPath, name), `#!/bin/sh\nexit ${exitCode}\n`, { mode: 0o755 });
  }

  beforeEach(() => {
    searchPath = mkdtempSync(path.join(tmpdir(), 'programs-'));
  });

  afterEach(() => rmSync(searchPath, { recursive: true }));

  test('accepts Java and the Firebase CLI', () => {
    installProgram('java');
    installProgram('firebase');
    expect(() => assertProgramsInstalled(searchPath)).not.toThrow();
  });

  test('reports missing Java', () => {
    installProgram('firebase');
    expect(() => assertProgramsInstalled(searchPath)).toThrow('Java was not found');
  });

  test('reports a Java launcher that has no runtime', () => {
    installProgram('java', 1);
    installProgram('firebase');
    expect(() => assertProgramsInstalled(searchPath)).toThrow('Java was not found');
  });

  test('gives the install command for a missing Firebase CLI', () => {
    installProgram('java');
    expect(() => assertProgramsInstalled(searchPath)).toThrow(
      'npm install --global firebase-tools',
    );
  });
});

describe('assertPortsAvailable', () => {
  test('names the busy port and its service', async () => {
    const { port, close } = await startTcpServer();
    const check = assertPortsAvailable({ smtp: port }).finally(close);
    await expect(check).rejects.toThrow(`Port ${port} (smtp) is in use.`);
  });

  test('releases each port that it checks', async () => {
    const { port, close } = await startTcpServer();
    await close();
    await expect(assertPortsAvailable({ first: port, second: port })).resolves.toBeUndefined();
  });
});
