import { createFunctions } from './createFunctions';
import { createServices } from './createServices';

export = createFunctions(createServices());
