import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context as createBuildContext } from 'esbuild';
import workspacePackage from '../package.json';

// The Cloud Functions runtime and the Firebase CLI load these two themselves. Everything else is
// bundled, because a deploy cannot resolve workspace packages.
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

const DEPLOYED_PACKAGE = {
  name: 'poluchka-functions',
  version: workspacePackage.version,
  private: true,
  main: 'index.js',
  dependencies: Object.fromEntries(
    EXTERNAL_PACKAGES.map((name) => [name, workspacePackage.dependencies[name]]),
  ),
};

export const PRODUCTION_FUNCTIONS_ENTRY = path.join(__dirname, '../src/index.ts');

/** Writes a package that installs and loads on its own, outside the workspace. */
export async function buildFunctionsBundle(
  entryPath: string,
  outputDirectory: string,
  { isWatching = false } = {},
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    `${JSON.stringify(DEPLOYED_PACKAGE, null, 2)}\n`,
  );
  const buildContext = await createBuildContext({
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, DEPLOYED_PACKAGE.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    charset: 'utf8',
    external: [...EXTERNAL_PACKAGES],
  });
  await buildContext.rebuild();
  await (isWatching ? buildContext.watch() : buildContext.dispose());
}
