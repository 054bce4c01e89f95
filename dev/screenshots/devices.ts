import type {Page} from 'playwright-core';
import {MAX_LABEL_FONT_SCALE} from '../../src/components/scoreboard/frameMetrics';

interface Device {
  width: number;
  height: number;
  insets: {top: number; bottom: number; left: number; right: number};
  fontScale: number;
}

const NO_INSETS = {top: 0, bottom: 0, left: 0, right: 0};
const PHONE = {width: 390, height: 844, insets: {...NO_INSETS, top: 47, bottom: 34}, fontScale: 1};

export const DEVICES: Record<string, Device> = {
  phone: PHONE,
  small: {width: 320, height: 568, insets: {...NO_INSETS, top: 20}, fontScale: 1},
  landscape: {
    width: 844,
    height: 390,
    insets: {top: 0, bottom: 21, left: 47, right: 47},
    fontScale: 1,
  },
  tablet: {width: 820, height: 1180, insets: {...NO_INSETS, top: 24, bottom: 20}, fontScale: 1},
  largeText: {...PHONE, fontScale: 1.3},
};

/** Returns a function that gives `page` the size, safe area and font scale of a device. */
export async function createDeviceEmulator(page: Page): Promise<(device: Device) => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  return async ({width, height, insets, fontScale}) => {
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.setViewportSize({width, height});
    await page.evaluate(scaleFonts, [fontScale, Math.min(fontScale, MAX_LABEL_FONT_SCALE)]);
  };
}

/**
 * Runs in the page. A browser has no system font scale, so each text is zoomed. On the
 * Scoreboard only the labels are, as on a phone: its other text is sized to the frames.
 */
function scaleFonts([fontScale, labelScale]: number[]): void {
  const style = document.getElementById('font-scale') ?? document.createElement('style');
  style.id = 'font-scale';
  style.textContent = `[dir="auto"][class*="font-"]:not(input, textarea, [data-testid="board"] *) {zoom: ${fontScale}}
    [data-testid="board-label"] {zoom: ${labelScale}}`;
  document.head.append(style);
}
