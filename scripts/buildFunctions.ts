import { copyFileSync, existsSync, rmSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { prepareFunctionsBundle } from './functionsBundle';

rmSync('functions/build', { recursive: true, force: true });
buildSync(prepareFunctionsBundle('functions/src/index.ts', 'functions/build'));

// The Firebase CLI reads .env from the deployed directory.
if (existsSync('functions/.env')) {
  copyFileSync('functions/.env', 'functions/build/.env');
}
