import { install as installCrypto } from 'react-native-quick-crypto';
import { v4 } from 'uuid';

// uuid reads the global `crypto`, which Hermes lacks.
installCrypto();

export function createUuid(): string {
  return v4();
}
