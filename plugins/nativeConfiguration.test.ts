import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'network-trainer-prebuild-'));
const readGeneratedFile = (filePath: string) =>
  readFileSync(path.join(projectDirectory, filePath), 'utf8');
const readMainManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');
const getRemovalPattern = (permission: string) =>
  new RegExp(`"android.permission.${permission}"[^>]*tools:node="remove"`);

beforeAll(() => {
  for (const name of ['package.json', 'app.json', 'assets', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('the Android release manifest removes the INTERNET permission', () => {
  expect(readGeneratedFile('android/app/src/release/AndroidManifest.xml')).toMatch(
    getRemovalPattern('INTERNET'),
  );
});

test('Android debug builds keep the INTERNET permission for Metro', () => {
  expect(readMainManifest()).toContain(
    '<uses-permission android:name="android.permission.INTERNET"/>',
  );
});

test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'])(
  'the Android manifest blocks %s',
  (permission) => {
    expect(readMainManifest()).toMatch(getRemovalPattern(permission));
  },
);

test('Android cloud backup is off', () => {
  expect(readMainManifest()).toContain('android:allowBackup="false"');
});

test('iOS excludes AsyncStorage from cloud backup', () => {
  expect(readGeneratedFile('ios/NetworkTrainer/Info.plist')).toMatch(
    /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/,
  );
});

test("Android's AsyncStorage database may grow to 200 MB", () => {
  expect(readGeneratedFile('android/gradle.properties')).toContain(
    'AsyncStorage_db_size_in_MB=200',
  );
});
