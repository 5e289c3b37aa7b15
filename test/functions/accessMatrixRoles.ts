/** In calling order. The owner of the record is last, because its call can delete the record. */
export const ROLES = ['guest', 'other', 'moderator', 'owner'] as const;
export type Role = (typeof ROLES)[number];

export const EVERYONE: Role[] = [...ROLES];
export const MEMBERS: Role[] = ['other', 'moderator', 'owner'];
export const OWNER: Role[] = ['owner'];
export const MODERATOR: Role[] = ['moderator'];
