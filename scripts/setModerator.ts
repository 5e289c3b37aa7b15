import { parseArgs } from 'node:util';
import { emailSchema } from '@corklight/core/account';
import { runCommand } from './runCommand';
import { assertEmulatorRunning, selectProject } from './selectProject';

const USAGE = 'Usage: npm run moderator -- [--project ID] [--remove] EMAIL';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, remove: { type: 'boolean' } },
  });
  const { data: email } = emailSchema.safeParse(positionals[0]);
  if (!email || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const target = selectProject(values.project);
  await assertEmulatorRunning();
  const { setModeratorRole } = await import('../functions/src/moderation/setModeratorRole');
  const { displayName } = await setModeratorRole(email, !values.remove, null);
  console.log(`${displayName} is ${values.remove ? 'no longer' : 'now'} a moderator in ${target}.`);
});
