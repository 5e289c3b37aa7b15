import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { HOST } from '../../dev/stack/addresses';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { ports } from './environment';

/** Loads firestore.rules into a new, empty project, in which no trigger fires. */
export function createRulesEnvironment(): Promise<RulesTestEnvironment> {
  // The SDK logs every denied write, which these tests expect.
  setLogLevel('silent');
  return initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {
      host: HOST,
      port: ports.firestore,
      rules: readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8'),
    },
  });
}
