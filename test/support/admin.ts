// Must be evaluated before the Admin SDK reads the environment.
import './environment';

export { auth, firestore } from '../../functions/src/platform/database';
