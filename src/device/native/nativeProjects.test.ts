import { readFileSync } from 'node:fs';
import path from 'node:path';

const KOTLIN_DIRECTORY =
  'android/app/src/main/java/com/drunkcheckfleet/shirafu';
const XCODE_PROJECT_PATH = 'ios/Shirafu.xcodeproj/project.pbxproj';

function readProjectFile(relativePath) {
  return readFileSync(path.join(__dirname, '../../..', relativePath), 'utf8');
}

const { name: componentName } = JSON.parse(readProjectFile('app.json'));

describe('Android', () => {
  it.each([
    'INTERNET',
    'CAMERA',
    'RECORD_AUDIO',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
  ])('declares the permission %s', permission => {
    expect(
      readProjectFile('android/app/src/main/AndroidManifest.xml'),
    ).toContain(
      `<uses-permission android:name="android.permission.${permission}" />`,
    );
  });

  it.each(['RNScreensFragmentFactory', 'RNBootSplash.init'])(
    'calls %s before super.onCreate',
    functionName => {
      expect(readProjectFile(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toMatch(
        new RegExp(`${functionName}\\(.*super\\.onCreate`, 's'),
      );
    },
  );

  it('starts the component that index.js registers', () => {
    expect(readProjectFile(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(
      `COMPONENT_NAME = "${componentName}"`,
    );
  });

  it('compiles API_URL into the app', () => {
    expect(readProjectFile('android/app/build.gradle')).toMatch(
      /^apply from: .*dotenv\.gradle/m,
    );
  });
});

describe('iOS', () => {
  const infoPlist = readProjectFile('ios/Shirafu/Info.plist');

  it.each([
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('defines %s in every language', key => {
    expect(infoPlist).toMatch(new RegExp(`<key>${key}</key>\\s*<string>[^<]`));
    for (const language of ['en', 'ja']) {
      expect(
        readProjectFile(`ios/Shirafu/${language}.lproj/InfoPlist.strings`),
      ).toMatch(new RegExp(`^"${key}" = ".+";$`, 'm'));
    }
  });

  it.each(['Camera', 'Microphone', 'Notifications'])(
    'compiles the %s permission handler',
    handlerName => {
      expect(readProjectFile('ios/Podfile')).toMatch(
        new RegExp(`^setup_permissions\\(.*'${handlerName}'`, 'm'),
      );
    },
  );

  it('compiles the scene delegate that the scene manifest names', () => {
    expect(infoPlist).toContain('$(PRODUCT_MODULE_NAME).SceneDelegate');
    expect(readProjectFile(XCODE_PROJECT_PATH)).toContain(
      'SceneDelegate.swift in Sources */,',
    );
  });

  it('declares the window property that the gallery picker reads', () => {
    expect(readProjectFile('ios/Shirafu/AppDelegate.swift')).toContain(
      'var window: UIWindow?',
    );
  });

  it('starts the component that index.js registers', () => {
    expect(readProjectFile('ios/Shirafu/AppDelegate.swift')).toContain(
      `withModuleName: "${componentName}"`,
    );
  });
});
