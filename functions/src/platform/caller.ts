import type { User } from '@corklight/core/account';
import { AppError } from '@corklight/core/errors';
import type { CallableRequest } from 'firebase-functions/v2/https';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { parseSetting } from './settings';
import { readActiveUser } from './users';

/** What a handler knows about its caller at each access level. */
export interface CallerByAccess {
  /** Anyone. `user` is null for a guest. */
  public: { user: User | null };
  /** Any valid ID token, whether or not an active user document exists. */
  authenticated: { uid: string };
  member: { user: User };
  moderator: { user: User };
}
export type Access = keyof CallerByAccess;

const SIGN_IN_MESSAGE = 'Please sign in to continue.';

async function authorizeToken(request: CallableRequest): Promise<{ uid: string }> {
  if (!request.auth) {
    throw new AppError('unauthenticated', SIGN_IN_MESSAGE);
  }
  return { uid: request.auth.uid };
}

async function authorizePublic(request: CallableRequest): Promise<{ user: User | null }> {
  return { user: request.auth ? await readActiveUser(request.auth.uid) : null };
}

// An ID token outlives a deletion or a revoked role, so the user document is authoritative.
async function authorizeMember(request: CallableRequest): Promise<{ user: User }> {
  const { user } = await authorizePublic(request);
  if (!user) {
    throw new AppError('unauthenticated', SIGN_IN_MESSAGE);
  }
  return { user };
}

async function authorizeModerator(request: CallableRequest): Promise<{ user: User }> {
  const { user } = await authorizeMember(request);
  if (request.auth?.token.moderator !== true || user.role !== 'moderator') {
    throw new AppError('permission-denied', 'Only moderators can do this.');
  }
  return { user };
}

export const AUTHORIZERS: {
  [Level in Access]: (request: CallableRequest) => Promise<CallerByAccess[Level]>;
} = {
  public: authorizePublic,
  authenticated: authorizeToken,
  member: authorizeMember,
  moderator: authorizeModerator,
};

/** One IPv6 device controls a whole /64, so that prefix identifies the client. */
export function toClientNetwork(address: string): string {
  if (!ipaddr.isValid(address)) {
    return address;
  }
  const parsedAddress = ipaddr.process(address);
  return parsedAddress instanceof ipaddr.IPv6
    ? new ipaddr.IPv6([...parsedAddress.parts.slice(0, 4), 0, 0, 0, 0]).toString()
    : parsedAddress.toString();
}

const proxyCountSchema = z.coerce.number().int().min(0).default(0);

/**
 * Google's front end appends the peer address to X-Forwarded-For, and each trusted proxy, such as
 * a load balancer, adds one more entry. Earlier entries are set by the caller.
 */
export function getClientAddress({ rawRequest }: Pick<CallableRequest, 'rawRequest'>): string {
  const proxyCount = parseSetting('TRUSTED_PROXY_COUNT', proxyCountSchema);
  const entries = rawRequest.header('x-forwarded-for')?.split(',') ?? [];
  const trustedEntries = entries.slice(-(proxyCount + 1));
  return toClientNetwork(
    trustedEntries.at(0)?.trim() ?? rawRequest.socket.remoteAddress ?? 'unknown',
  );
}
