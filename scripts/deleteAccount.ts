import { parseArgs } from 'node:util';
import { emailSchema } from '@corklight/core/account';
import { runCommand } from './runCommand';
import { assertEmulatorRunning, selectProject } from './selectProject';

const USAGE = 'Usage: npm run account:delete -- [--project ID] [--delete-reviews] EMAIL';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, 'delete-reviews': { type: 'boolean' } },
  });
  const { data: email } = emailSchema.safeParse(positionals[0]);
  if (!email || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const target = selectProject(values.project);
  await assertEmulatorRunning();
  const { findAuthUser } = await import('../functions/src/accounts/authUsers');
  const { deleteAccount } = await import('../functions/src/deletion/deleteAccount');
  const { auth } = await import('../functions/src/platform/database');
  const authUser = await findAuthUser(auth.getUserByEmail(email));
  if (!authUser) {
    throw new Error(`No account has the address ${email} in ${target}.`);
  }
  await deleteAccount(authUser.uid, { deletesReviews: values['delete-reviews'] });
  console.log(`Deleted the account of ${email} in ${target}.`);
});
