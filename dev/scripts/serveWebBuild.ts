import { once } from 'node:events';
import { getPortOffset } from '../emulatorConfig';
import { runScript } from './processes';
import { serveWebBuild } from './webBuild';

runScript(async () => {
  await once(await serveWebBuild(getPortOffset()), 'close');
  return 0;
});
