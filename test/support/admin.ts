// Must be evaluated before the Admin SDK reads the environment.
import './environment';

import { retryClosedTransactions } from '../../dev/functions/retryClosedTransactions';
import { auth, firestore } from '../../functions/src/platform/database';

retryClosedTransactions(firestore);

export { auth, firestore };
