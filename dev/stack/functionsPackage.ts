import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import { createBundleOptions } from '../../functions/bundleOptions';
import { dependencies, main } from '../../functions/package.json';
import { OUTAGE_FILE_NAME } from '../functions/outage';
import { getMetadataEnvironment, getServerEnvironment, type Ports } from './addresses';
import { ROOT_DIRECTORY } from './paths';

/** The emulator asks Secret Manager for each declared secret that is missing or empty in this file. */
function formatSecretsFile(ports: Ports): string {
  const { HASH_SECRET, SMTP_URL } = getServerEnvironment(ports);
  const MODEL_API_KEY = process.env.MODEL_API_KEY || 'unused';
  return Object.entries({ HASH_SECRET, SMTP_URL, MODEL_API_KEY })
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}

interface PackageOptions {
  stackDirectory: string;
  ports: Ports;
  /** Whether to rebuild the package when a source changes. */
  shouldWatch: boolean;
}

/** Writes the package that the Functions emulator loads. */
export async function buildFunctionsPackage({
  stackDirectory,
  ports,
  shouldWatch,
}: PackageOptions) {
  const directory = path.join(stackDirectory, 'functions');
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'package.json'), JSON.stringify({ main, dependencies }));
  await writeFile(path.join(directory, '.secret.local'), formatSecretsFile(ports), { mode: 0o600 });
  // Resolves the dependencies that npm did not hoist to the root.
  await symlink(
    path.join(ROOT_DIRECTORY, 'functions/node_modules'),
    path.join(directory, 'node_modules'),
  );

  const entryPath = path.join(ROOT_DIRECTORY, 'dev/functions/index.ts');
  const bundler = await context({
    ...createBundleOptions(entryPath, path.join(directory, main)),
    // The process in which the CLI discovers functions does not inherit the launcher's environment.
    banner: {
      js: `"use strict"; Object.assign(process.env, ${JSON.stringify(getMetadataEnvironment(ports))});`,
    },
  });
  try {
    await bundler.rebuild();
    if (shouldWatch) {
      await bundler.watch();
    }
  } catch (error) {
    await bundler.dispose();
    throw error;
  }

  const outagePath = path.join(directory, OUTAGE_FILE_NAME);
  return {
    stopFunctions: () => writeFile(outagePath, ''),
    startFunctions: () => rm(outagePath, { force: true }),
    close: () => bundler.dispose(),
  };
}
