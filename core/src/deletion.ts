import { z } from 'zod';
import { defineContract } from './callable';

/** Deletes the caller's account. A repeated call resumes the deletion, or does nothing. */
export const deleteAccountContract = defineContract('deleteAccount', z.object({}), z.object({}));
