import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { type Browser, chromium } from 'playwright-core';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export interface Preview {
  url: string;
  stopServer: () => void;
}

/** Starts the server of `npm run dev` on a free loopback port. */
export function startPreview(): Promise<Preview> {
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.mts'], {
    env: { ...process.env, NODE_ENV: 'development', MODEL_PATH: undefined },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    server.once('error', reject);
    server.once('exit', exitCode =>
      reject(new Error(`The preview ended with exitCode=${exitCode}`)),
    );
    createInterface(server.stdout).on('line', line => {
      const url = /http:\/\/127\.0\.0\.1:\d+/.exec(stripVTControlCharacters(line))?.[0];
      if (url) resolve({ url, stopServer: () => server.kill() });
    });
  });
}

/** Launches the Chromium at CHROMIUM_PATH or on PATH. It can reach only the loopback address. */
export function launchChromium(): Promise<Browser> {
  const candidatePaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => CHROMIUM_NAMES.map(name => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) throw new Error('No Chromium is on PATH, and CHROMIUM_PATH is not set');
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  });
}
