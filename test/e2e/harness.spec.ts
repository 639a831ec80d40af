import { getEmulatorPorts, getPortOffset } from '../../dev/emulatorConfig';
import { listScreenDefects } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const createDocument = (body: string) =>
  `<!doctype html><html lang="en"><title>Harness</title><main>${body}</main></html>`;

test('the screen audit reports clipped text and serious violations, but not scrollable text', async ({
  page,
}) => {
  await page.setContent(
    createDocument(`
      <p style="width: 40px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis">truncated line</p>
      <p style="width: 60px; height: 18px; overflow: hidden">hidden second line</p>
      <p style="margin-left: 370px">offscreen</p>
      <p style="width: 40px; overflow: auto; white-space: nowrap" tabindex="0">scrollable line</p>
      <button></button>`),
  );

  expect(await listScreenDefects(page)).toEqual([
    expect.stringMatching(/^button-name: /),
    'clipped-text: truncated line',
    'clipped-text: hidden second line',
    'clipped-text: offscreen',
  ]);
});

test('an unreachable backend fails requests while the browser stays online', async ({
  page,
  network,
}) => {
  await page.goto(`http://127.0.0.1:${getEmulatorPorts(getPortOffset()).auth}`);
  const requestStatus = () =>
    page.evaluate(() =>
      fetch('/', { cache: 'no-store' }).then(
        (response) => response.status,
        () => (navigator.onLine ? 'unreachable' : 'offline'),
      ),
    );

  network.setBackendReachable(false);
  expect(await requestStatus()).toBe('unreachable');
  network.setBackendReachable(true);
  expect(await requestStatus()).toBe(200);
  await network.setOffline(true);
  expect(await requestStatus()).toBe('offline');
});
