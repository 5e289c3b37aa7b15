import { startStack, type Stack, type StackOptions } from '../../dev/stack/startStack';
import { portOffset } from './environment';

/** Starts a stack on the test ports, with the starter catalog, no samples and no saved data. */
export function startTestStack(
  options: Partial<Pick<StackOptions, 'seedArguments' | 'webMode' | 'signal'>> = {},
): Promise<Stack> {
  return startStack({ portOffset, seedArguments: ['--no-samples'], ...options });
}
