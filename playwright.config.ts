import { defineConfig } from '@playwright/test';
import { buildPlaywrightConfig } from './e2e/support/playwrightConfig';

export default defineConfig(buildPlaywrightConfig(), {
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'contract-fake', testDir: 'e2e/contract', use: { implementation: 'fake' } },
    { name: 'contract-server', testDir: 'e2e/contract', use: { implementation: 'server' } },
  ],
});
