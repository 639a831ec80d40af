import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');

export function readRules(): string {
  return readFileSync(join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');
}

/** Returns the concatenated TypeScript source of the app and the functions, without tests. */
export function readProductionSources(): string {
  return ['app/src', 'functions/src']
    .flatMap((directory) =>
      readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
        .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
        .map((path) => readFileSync(join(ROOT_DIRECTORY, directory, path), 'utf8')),
    )
    .join('\n');
}
