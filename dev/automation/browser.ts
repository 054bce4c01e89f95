import {existsSync} from 'node:fs';
import path from 'node:path';
import {type Browser, chromium, type Page} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// react-native-web prints these for props that are current on a phone.
const WEB_ONLY_WARNING = /(pointerEvents|style props|TouchableWithoutFeedback) (is|are) deprecated/;
const NETWORK_FAILURE = /^Failed to load resource/;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  }
  return executablePath;
}

export function launchBrowser(extraArguments: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-quic', '--font-render-hinting=none', ...extraArguments],
  });
}

interface AppPage {
  page: Page;
  /** The errors and warnings that the app has printed. */
  consoleMessages: string[];
}

/** A phone-sized page with storage of its own. */
export async function createAppPage(browser: Browser, deviceScaleFactor = 1): Promise<AppPage> {
  const page = await browser.newPage({
    viewport: {width: 390, height: 844},
    deviceScaleFactor,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  page.setDefaultTimeout(20_000);
  const consoleMessages: string[] = [];
  page.on('pageerror', error => consoleMessages.push(error.stack ?? error.message));
  page.on('console', message => {
    const text = message.text();
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !WEB_ONLY_WARNING.test(text) && !NETWORK_FAILURE.test(text)) {
      consoleMessages.push(text);
    }
  });
  return {page, consoleMessages};
}
