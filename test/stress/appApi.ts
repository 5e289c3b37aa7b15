// The entry point of the bundle that appClient.ts evaluates once for each device.
export * from '../../dev/connectEmulators';
export * from '../../src/api/account';
export * from '../../src/api/advice';
export * from '../../src/api/auth';
export * from '../../src/api/callFunction';
export * from '../../src/api/catalog';
export * from '../../src/api/cellar';
export * from '../../src/api/deletion';
export * from '../../src/api/favorites';
export * from '../../src/api/firebase';
export * from '../../src/api/listScans';
export * from '../../src/api/moderation';
export * from '../../src/api/reviews';
export * from '../../src/api/rewards';
export * from '../../src/api/bottleScans';
export * from '../../src/api/sommelier';
export * from '../../src/api/transfer';
export { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
