import type { User } from '@corklight/core/account';

export type MemberAction = (member: User) => void;

// Held outside the route params, which must be serializable.
let pendingAction: MemberAction | undefined;

export function setPendingAction(action: MemberAction | undefined): void {
  pendingAction = action;
}

/** Returns and clears the action that opened Sign up. */
export function takePendingAction(): MemberAction | undefined {
  const action = pendingAction;
  pendingAction = undefined;
  return action;
}
