import { existsSync, readFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { condaProgram } from './conda-program.mjs';
import { IS_WINDOWS, pathVariableIn, ROOT } from './places.mjs';

/** The server is TypeScript that Node runs as it is, which these versions do without a flag. */
export function isNewEnough(nodeVersion) {
  const [major, minor] = nodeVersion.split('.').map(Number);
  return major >= 24 || (major === 22 && minor >= 18);
}

export const NODE_24 = {
  title: 'Node 24',
  spec: 'nodejs=24',
  folder: 'node-24',
  program: IS_WINDOWS ? 'node.exe' : 'bin/node',
  advice: `Pegbar needs a newer Node than ${process.versions.node}: install Node 24 from https://nodejs.org`,
};

/** Makes commands that run under the Node at `nodePath`, as do all that they start in turn. */
function toolchainOf(nodePath) {
  const folder = dirname(nodePath);
  const prefix = IS_WINDOWS ? folder : dirname(folder);
  const pathVariable = pathVariableIn(process.env);
  const env = {
    ...process.env,
    [pathVariable]: [folder, process.env[pathVariable]].join(delimiter),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  const node = (...args) => ({ file: nodePath, args, env });

  // On Windows `npm` and the tools are batch files, which need a shell. Their scripts do not.
  const npmScript = [
    join(prefix, IS_WINDOWS ? '' : 'lib', 'node_modules/npm/bin/npm-cli.js'),
    process.env.npm_execpath,
  ].find((path) => path?.endsWith('npm-cli.js') && existsSync(path));

  return {
    nodePath,
    /** The folder that holds this Node's own headers, if it has them. */
    headersPrefix: existsSync(join(prefix, 'include/node/node.h')) ? prefix : undefined,
    node,
    npm(...args) {
      const quiet = ['--loglevel=error', ...args];
      return npmScript ? node(npmScript, ...quiet) : { file: 'npm', args: quiet, env };
    },
    /** The command of an installed package. */
    tool(packageName, ...args) {
      const home = join(ROOT, 'node_modules', packageName);
      const { bin } = JSON.parse(readFileSync(join(home, 'package.json'), 'utf8'));
      return node(
        join(home, typeof bin === 'string' ? bin : (bin[packageName] ?? Object.values(bin)[0])),
        ...args,
      );
    },
  };
}

export async function findToolchain() {
  const usable = isNewEnough(process.versions.node);
  return toolchainOf(usable ? process.execPath : await condaProgram(NODE_24, process.env));
}
