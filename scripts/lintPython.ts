// Lints the training scripts with Ruff's WebAssembly build, so that linting needs no Python.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  PositionEncoding,
  Workspace,
  type Diagnostic,
} from '@astral-sh/ruff-wasm-nodejs';

const SOURCE_DIRECTORY = 'scripts/audioModel';

const workspace = Workspace.fromToml(
  readFileSync(path.join(SOURCE_DIRECTORY, 'ruff.toml'), 'utf8'),
  PositionEncoding.Utf16,
);
const filePaths = readdirSync(SOURCE_DIRECTORY)
  .filter(fileName => fileName.endsWith('.py'))
  .map(fileName => path.join(SOURCE_DIRECTORY, fileName));

for (const filePath of filePaths) {
  const diagnostics: Diagnostic[] = workspace.check(
    readFileSync(filePath, 'utf8'),
  );
  for (const { code, message, start_location: location } of diagnostics) {
    console.error(`${filePath}:${location.row}: ${code} ${message}`);
    process.exitCode = 1;
  }
}
