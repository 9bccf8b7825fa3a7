import { AndroidConfig } from 'expo/config-plugins';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import { runExpo } from '../../tools/run-expo';

// Prebuild rewrites package.json and adds two folders, so it runs in a copy.
const project = mkdtempSync(join(tmpdir(), 'jeongnang-prebuild-'));
const read = (path) => readFileSync(join(project, path), 'utf8');

beforeAll(async () => {
  for (const path of ['package.json', 'app.config.ts', 'assets', 'locales'])
    cpSync(path, join(project, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install'], { cwd: project, quiet: true, env: { CI: '1' } });
}, 600_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('iOS', () => {
  const info = () => plist.parse(read('ios/Jeongnang/Info.plist'));
  const REASONS = ['Camera', 'LocationWhenInUse', 'Microphone', 'Motion', 'SpeechRecognition'].map(
    (name) => `NS${name}UsageDescription`,
  );

  test('asks only for what the app uses, in English and Korean', () => {
    // The development client adds this one, with a build phase that takes it out of a release.
    const { NSLocalNetworkUsageDescription: _, ...released } = info();
    expect(read('ios/Jeongnang.xcodeproj/project.pbxproj')).toContain('Delete :NSLocalNetworkUsageDescription');
    expect(
      Object.keys(released)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(REASONS);
    const [english, korean] = ['en', 'ko'].map((language) =>
      read(`ios/Jeongnang/Supporting/${language}.lproj/InfoPlist.strings`),
    );
    for (const key of REASONS) {
      expect(english).toContain(info()[key]);
      expect(korean).toMatch(new RegExp(`${key}"? = "[가-힣]`));
    }
  });

  test('plays audio in the background, and does nothing else there', () => {
    expect(info().UIBackgroundModes).toEqual(['audio']);
  });

  test('allows no cleartext traffic', () => {
    expect(info().NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('has the link scheme, the icon and the fonts', () => {
    expect(info().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('jeongnang');
    expect(readdirSync(join(project, 'ios/Jeongnang/Images.xcassets/AppIcon.appiconset')).join()).toContain('.png');
    expect(info().UIAppFonts).toEqual(['Pretendard-Regular.otf', 'Pretendard-SemiBold.otf']);
  });
});

describe('Android', () => {
  const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
  const manifest = () => AndroidConfig.Manifest.readAndroidManifestAsync(join(project, MANIFEST));

  test('asks only for what the app uses, which leaves out background location', async () => {
    const asked = (await manifest()).manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(asked.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('plays audio in the background, and allows no cleartext traffic', () => {
    expect(read(MANIFEST).match(/foregroundServiceType="\w+"/g)).toEqual(['foregroundServiceType="mediaPlayback"']);
    expect(read(MANIFEST)).toContain('android:usesCleartextTraffic="false"');
  });

  test('has the link scheme, the icon and the Korean name', async () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(await manifest())).toContain('jeongnang');
    expect(existsSync(join(project, 'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'))).toBe(true);
    expect(read('android/app/src/main/res/values-b+ko/strings.xml')).toContain('정낭');
  });
});
