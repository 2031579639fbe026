import {once} from 'node:events';
import http from 'node:http';
import path from 'node:path';
import {chromium} from 'playwright-core';
import sirv from 'sirv';
import which from 'which';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../../dev/build');
const LOAD_TIMEOUT_MS = 180 * 1000;
const ACTION_TIMEOUT_MS = 30 * 1000;

const DEVICES = {
  small: {width: 320, height: 568, insets: {top: 20, bottom: 0}},
  phone: {width: 390, height: 844, insets: {top: 44, bottom: 20}},
  tablet: {width: 820, height: 1180, insets: {top: 24, bottom: 20}},
  landscape: {width: 1180, height: 820, insets: {top: 24, bottom: 20}},
};

/** Serves the exported preview, unless PREVIEW_URL names a running Metro server. */
async function startPreviewServer() {
  if (process.env.PREVIEW_URL) {
    return {url: process.env.PREVIEW_URL, close: () => {}};
  }
  const server = http
    .createServer(sirv(PREVIEW_DIRECTORY, {dev: true}))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close(),
  };
}

async function emulateDevice(page, {width, height, insets}) {
  await page.setViewportSize({width, height});
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
}

/** Starts Chromium and the preview. openPage's query is described in docs/development.md. */
export async function startPreviewBrowser() {
  const server = await startPreviewServer();
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
    args: ['--autoplay-policy=no-user-gesture-required'],
  });

  async function openPage({
    query = {},
    device = 'phone',
    ...contextOptions
  } = {}) {
    const page = await browser.newPage(contextOptions);
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const consoleErrors = [];
    page.on(
      'console',
      message =>
        message.type() === 'error' && consoleErrors.push(message.text()),
    );
    page.on('pageerror', error => consoleErrors.push(error.stack));
    // Metro's hot reload would restart the app in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    await emulateDevice(page, DEVICES[device]);
    const search = new URLSearchParams({tools: 'hidden', ...query});
    await page.goto(`${server.url}/?${search}`, {timeout: LOAD_TIMEOUT_MS});
    return {page, consoleErrors};
  }

  async function close() {
    await browser.close();
    server.close();
  }

  return {openPage, close};
}
