import { createFunctions } from './createFunctions';
import { createServices } from './services/createServices';

export = createFunctions(createServices());
