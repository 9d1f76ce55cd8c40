// `npm pack` and installs from a git URL need dist/. `npm ci` does not: a build of its own follows.
if (process.env.npm_command !== 'ci') await import('./build.mjs');
