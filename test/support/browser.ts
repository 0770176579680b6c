import { existsSync } from 'node:fs';
import path from 'node:path';
import { build, mergeConfig, preview } from 'vite';
import { createViteConfig } from '../../dev/preview/viteConfig';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  timezoneId: 'Europe/Prague',
  locale: 'en-GB',
};

export function getLaunchOptions() {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  };
}

export async function buildPreview() {
  process.env.NODE_ENV = 'production';
  await build(createViteConfig());
}

/** Serves the built preview on a free port. */
export async function servePreview(backendUrl: string) {
  const server = await preview(
    mergeConfig(createViteConfig(backendUrl), {
      logLevel: 'silent',
      preview: { host: '127.0.0.1', port: 0 },
    }),
  );
  return {
    phoneUrl: `${server.resolvedUrls?.local[0]}phone.html`,
    stopPreview: () => server.close(),
  };
}
