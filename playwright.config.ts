import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/node/findChromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 1280, height: 900 },
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'flows', testMatch: 'flows/*.spec.ts' },
    { name: 'accessibility', testMatch: 'accessibility.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts' },
  ],
  webServer: {
    // A development build keeps React's warnings, and loads faster than the dev server's modules.
    command: `vite build --mode development --logLevel warn && vite preview --port ${PORT} --strictPort`,
    env: { NODE_ENV: 'development' },
    url: `http://127.0.0.1:${PORT}`,
    timeout: 300_000,
  },
});
