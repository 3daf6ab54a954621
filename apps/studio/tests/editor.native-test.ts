import { runFlowsIn } from './support/flows';

runFlowsIn('editor');
