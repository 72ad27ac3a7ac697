import { execFileSync } from 'node:child_process';
import path from 'node:path';

const BUILD_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'favonio-build-check',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'build-check',
};

export function runExpo(args: string[], projectDirectory = '.'): void {
  execFileSync(process.execPath, [path.resolve('node_modules/expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...BUILD_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
