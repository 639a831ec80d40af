import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { getPortOffset, LOOPBACK_HOST } from '../emulatorConfig';
import { startDevBackend } from './devBackend';
import { formatDevSummary } from './devSummary';
import { getAppEnvironment, getAppPort, startExpo } from './expo';
import { requireFreePort } from './prerequisites';
import { runScript } from './processes';

const POLL_INTERVAL_MS = 250;

function getLanAddress(): string {
  const address =
    process.env.EMULATOR_PUBLIC_HOST ??
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('--lan found no IPv4 address. Set EMULATOR_PUBLIC_HOST to it.');
  return address;
}

/** Metro builds the bundle at its first request, and a browser shows a blank page until then. */
async function waitUntilBundled(appUrl: string): Promise<void> {
  let page: Response | null;
  while (!(page = await fetch(appUrl).catch(() => null))?.ok) await sleep(POLL_INTERVAL_MS);
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  await fetch(appUrl + bundlePath, { method: 'HEAD' }).catch(console.error);
}

runScript(async () => {
  const { values: flags } = parseArgs({
    options: {
      lan: { type: 'boolean' },
      'no-app': { type: 'boolean' },
      'no-watch': { type: 'boolean' },
    },
  });
  const portOffset = getPortOffset();
  const appPort = getAppPort(portOffset);
  const lanAddress = flags.lan ? getLanAddress() : undefined;
  if (!flags['no-app']) await requireFreePort(LOOPBACK_HOST, appPort, 'app');

  const { emulators, apiKey } = await startDevBackend({
    portOffset,
    lanAddress,
    isWatching: !flags['no-watch'],
  });
  console.log(`${formatDevSummary(apiKey)}\nBackend ready. Ctrl-C stops it and discards its data.`);
  if (flags['no-app']) return emulators.exitCode;

  const host = lanAddress ?? LOOPBACK_HOST;
  const expo = startExpo(
    'dev',
    ['start', `--port=${appPort}`, lanAddress ? '--lan' : '--localhost'],
    { env: { ...getAppEnvironment(host, portOffset), REACT_NATIVE_PACKAGER_HOSTNAME: host } },
  );
  void waitUntilBundled(`http://${LOOPBACK_HOST}:${appPort}`).then(() => {
    console.log(`\nApp ready: http://${host}:${appPort}`);
    if (lanAddress) console.log(`In Expo Go: exp://${host}:${appPort}`);
  });
  return Promise.race([emulators.exitCode, expo.exitCode]);
});
