import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/**
 * The Chromium named by CHROMIUM_PATH or found on PATH. Without one, Playwright uses its own.
 * @returns {string | undefined}
 */
export function installedChromium() {
  const onPath = COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  return process.env.CHROMIUM_PATH || (onPath.find((path) => path !== null) ?? undefined);
}
