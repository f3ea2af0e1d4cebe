import path from 'node:path';
import which from 'which';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}

export function buildPlaywrightConfig(environmentFlags = '') {
  return {
    fullyParallel: true,
    workers: 2,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
    use: {
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        args: [
          '--disable-background-networking',
          '--disable-gpu',
          '--use-fake-device-for-media-stream',
        ],
      },
    },
    webServer: {
      command: `node --import tsx dev/startTestEnvironment.mts ${environmentFlags}`,
      cwd: PROJECT_DIRECTORY,
      // Playwright stores the named group in the environment of the tests.
      wait: { stdout: /ready (?<test_environment>\{.*\})/ },
      timeout: 900_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
  };
}
