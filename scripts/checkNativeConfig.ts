// Generates the native projects in a temporary directory, and checks their privacy settings.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from './runExpo';

const IOS_DIRECTORY = 'ios/Karit';

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'NFC',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
];

const EXPECTED_BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'karite-prebuild-'));

function readOutput(file: string): string {
  return readFileSync(path.join(projectDirectory, file), 'utf8');
}

function readManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
}

async function readApplicationAttribute(name: string): Promise<string | undefined> {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest()).$[name];
}

async function listPermissions({ isBlocked }: { isBlocked: boolean }): Promise<string[]> {
  return ((await readManifest()).manifest['uses-permission'] ?? [])
    .filter((permission) => (permission.$['tools:node'] === 'remove') === isBlocked)
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''))
    .sort();
}

function listPromptKeys(text: string): string[] {
  return [...(text.match(/\w+UsageDescription/g) ?? [])].sort();
}

// Prebuild rewrites package.json, so it runs on a copy.
before(() => {
  for (const input of ['app.config.ts', 'index.ts', 'package.json', 'assets']) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);
});

after(() => rmSync(projectDirectory, { recursive: true }));

describe('Android project', () => {
  it('turns backup off', async () => {
    assert.equal(await readApplicationAttribute('android:allowBackup'), 'false');
  });

  it('refuses cleartext traffic', async () => {
    assert.equal(await readApplicationAttribute('android:usesCleartextTraffic'), 'false');
  });

  it('lets a debug build override the cleartext setting', () => {
    assert.match(
      readOutput('android/app/src/debug/AndroidManifest.xml'),
      /tools:replace="android:usesCleartextTraffic"/,
    );
  });

  it('requests only the expected permissions', async () => {
    assert.deepEqual(await listPermissions({ isBlocked: false }), EXPECTED_PERMISSIONS);
  });

  it("removes the libraries' unneeded permissions", async () => {
    assert.deepEqual(await listPermissions({ isBlocked: true }), EXPECTED_BLOCKED_PERMISSIONS);
  });

  it('requires no hardware', async () => {
    const features = (await readManifest()).manifest['uses-feature'] ?? [];
    assert.deepEqual(
      [...new Set(features.map((feature) => feature.$['android:required']))],
      ['false'],
    );
  });

  it('has no Firebase project to contact', () => {
    assert.equal(
      existsSync(path.join(projectDirectory, 'android/app/google-services.json')),
      false,
    );
  });

  it('asks no server for updates', async () => {
    const name = 'expo.modules.updates.ENABLED';
    assert.equal(
      AndroidConfig.Manifest.getMainApplicationMetaDataValue(await readManifest(), name),
      'false',
    );
  });
});

describe('iOS project', () => {
  const infoFile = `${IOS_DIRECTORY}/Info.plist`;

  it('excludes stored values from backup', () => {
    assert.match(readOutput(infoFile), /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  });

  it('refuses cleartext traffic', () => {
    assert.match(readOutput(infoFile), /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  it('asks no server for updates', () => {
    assert.match(
      readOutput(`${IOS_DIRECTORY}/Supporting/Expo.plist`),
      /EXUpdatesEnabled<\/key>\s*<false\/>/,
    );
  });

  it('requests the TAG format only for NFC', () => {
    assert.match(
      readOutput(`${IOS_DIRECTORY}/Karit.entitlements`),
      /formats<\/key>\s*<array>\s*<string>TAG<\/string>\s*<\/array>/,
    );
  });

  for (const mode of ['audio', 'processing']) {
    it(`has the background mode "${mode}"`, () => {
      assert.match(readOutput(infoFile), new RegExp(`<string>${mode}</string>`));
    });
  }

  for (const language of ['fr', 'en']) {
    it(`translates every permission prompt to "${language}"`, () => {
      const translations = readOutput(
        `${IOS_DIRECTORY}/Supporting/${language}.lproj/InfoPlist.strings`,
      );
      assert.deepEqual(listPromptKeys(translations), listPromptKeys(readOutput(infoFile)));
    });
  }
});

describe('release bundle', () => {
  it('refuses an EXPO_PUBLIC_API_URL without HTTPS', () => {
    // Gradle and Xcode run this command for a release build.
    const command = 'export:embed --platform android --dev false --bundle-output index.bundle';
    const { stderr } = spawnSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), ...command.split(' ')],
      {
        cwd: projectDirectory,
        env: {
          ...process.env,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_PUBLIC_API_URL: 'http://api.karite.test',
        },
        encoding: 'utf8',
      },
    );

    assert.match(stderr, /expected an https:\/\/ address in a release build/);
  });
});
