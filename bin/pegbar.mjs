#!/usr/bin/env node
import { runPegbar } from './launcher/pegbar-command.mjs';
import { exitWith } from './launcher/report.mjs';

await exitWith(() => runPegbar(process.argv.slice(2), process.cwd()));
