import type { AppClient } from '../appClient';
import type { Random } from '../random';
import type { Scenario } from '../scenario';

/** One signed-in member, with the live records that their actions have created. */
export interface Session extends Scenario {
  client: AppClient;
  random: Random;
  userId: string;
  bottles: { id: string; quantity: number }[];
  tastingIds: string[];
  reviewIds: string[];
  /** The token claims that the app sends in the background. */
  backgroundRequests: Promise<unknown>[];
}

export type Action = (session: Session) => Promise<void>;
