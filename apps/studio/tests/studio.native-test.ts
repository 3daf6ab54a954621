import { runFlowsIn } from './support/flows';

runFlowsIn('studio');
