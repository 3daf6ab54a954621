import { Option } from 'commander';

export const dataOption = new Option(
  '--data <dir>',
  "the data folder (default: in your user's own data folder)",
);
