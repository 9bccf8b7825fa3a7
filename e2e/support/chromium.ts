import which from 'which';

const NAMES = [process.env.CHROMIUM, 'chromium', 'chromium-browser', 'google-chrome'].filter(Boolean);

const executablePath = NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its executable.');

export const launchOptions = {
  executablePath,
  args: [
    '--use-fake-device-for-media-stream',
    '--enable-unsafe-swiftshader',
    // Nothing but loopback resolves, for pages and workers alike.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Asia/Seoul',
  serviceWorkers: 'block',
} as const;
