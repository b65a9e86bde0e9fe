// npm runs this for `npm pack` and for an install from git, which both need the build, and after every plain install.
import { npm } from './workspace.js';

if (process.env.npm_command !== 'ci' && !process.env.INSTALL_ONLY) {
  // Callers of `npm pack` read the tarball's name from standard output.
  npm(['run', 'build'], {
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, DIST_DIR: 'dist' },
  });
}
