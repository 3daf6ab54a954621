import { FILE_TRIALS } from './file-trials.ts';
import { RECORD_TRIALS } from './record-trials.ts';
import { tryAtAndOver } from './trial.ts';

tryAtAndOver([...RECORD_TRIALS, ...FILE_TRIALS]);
