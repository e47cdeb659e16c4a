import { existsSync } from 'node:fs';
import path from 'node:path';

// Passkeys need the host name localhost.
export const APP_URL = process.env.E2E_APP_URL ?? 'http://localhost:8089';
export const API_URL = process.env.E2E_API_URL ?? 'http://localhost:8088';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH.');
  return executablePath;
}
