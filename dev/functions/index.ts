import { createFunctions } from '../../functions/src/createFunctions';
import { firestore } from '../../functions/src/platform/database';
import { createDevServices } from '../stand_ins/createDevServices';
import { routeCallables } from './callableRouter';
import { retryClosedTransactions } from './retryClosedTransactions';

retryClosedTransactions(firestore);

export = routeCallables(createFunctions(createDevServices()));
