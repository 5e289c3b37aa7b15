import { createFunctions } from '../../functions/src/createFunctions';
import { createDevServices } from '../stand_ins/createDevServices';
import { routeCallables } from './callableRouter';

export = routeCallables(createFunctions(createDevServices()));
