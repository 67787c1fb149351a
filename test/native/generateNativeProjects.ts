import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'locales/native', 'plugins'];

/** Runs `expo prebuild` on a copy of the project, and returns the copy's directory. */
export function generateNativeProjects(): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tanafuda-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  return outputDirectory;
}
