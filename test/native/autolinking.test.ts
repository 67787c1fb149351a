import { execFileSync } from 'node:child_process';

import { PROJECT_ROOT } from './generateNativeProjects';

function resolveLocalModule(platform: 'apple' | 'android') {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  const modules: { packageName: string }[] = JSON.parse(output).modules;
  return modules.find(({ packageName }) => packageName === 'tanafuda-device');
}

describe('autolinking', () => {
  it('finds the local module for iOS', () => {
    expect(resolveLocalModule('apple')).toMatchObject({
      pods: [{ podName: 'TanafudaDevice' }],
      modules: [{ class: 'TextRecognitionModule' }, { class: 'BackupExclusionModule' }],
    });
  });

  it('finds the local module for Android', () => {
    expect(resolveLocalModule('android')).toMatchObject({
      projects: [
        { modules: [{ classifier: 'expo.modules.tanafudadevice.TextRecognitionModule' }] },
      ],
    });
  });
});
