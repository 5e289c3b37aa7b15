import { onRequest, type HttpsFunction } from 'firebase-functions/v2/https';
import { RUNTIMES } from '../../functions/src/platform/runtime';
import { exitOnOutage, isOutageActive } from './outage';

type DeployedFunction = Pick<HttpsFunction, '__endpoint'>;

function isCallable(deployedFunction?: DeployedFunction): deployedFunction is HttpsFunction {
  return deployedFunction?.__endpoint.callableTrigger !== undefined;
}

/**
 * Replaces the callables in `functions` with one HTTP function that serves them at
 * `/callables/NAME`. The emulator starts separate processes for every function and never stops
 * them, so one shared pool saves a cold start and a process for each callable.
 */
export function routeCallables(functions: Record<string, DeployedFunction>) {
  const functionsByName = new Map(Object.entries(functions));
  const triggers = [...functionsByName].filter(([, candidate]) => !isCallable(candidate));

  const callables = onRequest(RUNTIMES.bulk, async (request, response) => {
    exitOnOutage();
    const requestedFunction = functionsByName.get(request.path.slice(1));
    if (isOutageActive()) {
      response.sendStatus(503);
    } else if (isCallable(requestedFunction)) {
      await requestedFunction(request, response);
    } else {
      response.sendStatus(404);
    }
  });
  return { ...Object.fromEntries(triggers), callables };
}
