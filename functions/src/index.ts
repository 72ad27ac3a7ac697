import { createFunctions } from './createFunctions';
import { createProductionDependencies } from './createProductionDependencies';

export = createFunctions(createProductionDependencies());
