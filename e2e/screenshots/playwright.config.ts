import { defineConfig } from '@playwright/test';
import { buildPlaywrightConfig } from '../support/playwrightConfig';

export default defineConfig(buildPlaywrightConfig('--seed'), {
  testMatch: '*.screenshots.ts',
  timeout: 600_000,
});
