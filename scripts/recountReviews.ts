import { parseArgs } from 'node:util';
import { runCommand } from './runCommand';
import { assertEmulatorRunning, selectProject } from './selectProject';

runCommand(async () => {
  const { values } = parseArgs({ options: { project: { type: 'string' } } });
  const target = selectProject(values.project);
  await assertEmulatorRunning();
  const { reconcileAnonymisedReviews } = await import('../functions/src/reviews/reconcileRatings');
  const reviewCount = await reconcileAnonymisedReviews();
  console.log(`Reviews of deleted accounts recounted in ${target}: ${reviewCount}.`);
});
