import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import { version } from '../../app.json';
import { PROJECT_ROOT } from './runProgram';

function readProjectFile(relativePath) {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

function findCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

describe('iOS', () => {
  const ICON_DIRECTORY = 'ios/Corklight/Images.xcassets/AppIcon.appiconset';
  const info = plist.parse(readProjectFile('ios/Corklight/Info.plist'));
  const project = readProjectFile('ios/Corklight.xcodeproj/project.pbxproj');
  const icons = JSON.parse(readProjectFile(`${ICON_DIRECTORY}/Contents.json`)).images;

  // vision-camera links the microphone request, and App Store Connect checks linked APIs.
  test('has a usage description for each protected API that a library links', () => {
    expect(Object.keys(info).filter(key => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('handles corklight:// links and the Google sign-in redirect', () => {
    expect(info.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes)).toEqual([
      'corklight',
      '$(GOOGLE_IOS_URL_SCHEME)',
    ]);
  });

  test('registers the icon font', () => {
    const fontDirectory = 'node_modules/@react-native-vector-icons/ionicons/fonts';

    expect(info.UIAppFonts).toEqual(readdirSync(path.join(PROJECT_ROOT, fontDirectory)));
  });

  test('has the version of app.json in both build configurations', () => {
    expect(findCaptures(project, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
  });

  // react_native_post_install raises only each pod's own target, and not its resource bundles.
  test('raises the deployment target of every target in the Pods project after installing', () => {
    const podfile = readProjectFile('ios/Podfile');
    const [hook] = findCaptures(podfile, /post_install do \|installer\|(.+?)\n {2}end/gs);
    const [helper] = findCaptures(podfile, /def raise_deployment_targets(.+?)\nend/gs);

    expect(hook).toContain('raise_deployment_targets(installer)');
    expect(helper).toContain('installer.pods_project.targets');
  });

  test.each(icons)('has an opaque $size icon at $scale', async ({ filename, size, scale }) => {
    const width = parseFloat(size) * parseFloat(scale);

    const metadata = await sharp(path.join(PROJECT_ROOT, ICON_DIRECTORY, filename)).metadata();

    expect(metadata).toMatchObject({ width, height: width, hasAlpha: false });
  });
});

describe('Android', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const buildScript = readProjectFile('android/app/build.gradle');

  test('declares the camera and internet permissions only', () => {
    expect(findCaptures(manifest, /"android\.permission\.(\w+)" \/>/g)).toEqual([
      'CAMERA',
      'INTERNET',
    ]);
  });

  test('handles corklight:// links', () => {
    expect(findCaptures(manifest, /android:scheme="(\w+)"/g)).toEqual(['corklight']);
  });

  test('has the build number of the iOS project', () => {
    const iosProject = readProjectFile('ios/Corklight.xcodeproj/project.pbxproj');
    const [buildNumber] = findCaptures(iosProject, /CURRENT_PROJECT_VERSION = (\d+);/g);

    expect(findCaptures(buildScript, /versionCode (\d+)/g)).toEqual([buildNumber]);
  });

  test('declares the Kotlin version of the compiler that React Native selects', () => {
    const versionCatalog = readProjectFile(
      'node_modules/@react-native/gradle-plugin/gradle/libs.versions.toml',
    );
    const [compilerVersion] = findCaptures(versionCatalog, /^kotlin = "(.+)"/gm);

    expect(
      findCaptures(readProjectFile('android/build.gradle'), /kotlinVersion = "(.+)"/g),
    ).toEqual([compilerVersion]);
  });

  test.each(['react-native-vision-camera', 'react-native-vision-camera-barcode-scanner'])(
    '%s uses the CameraX version whose Kotlin compatibility is documented',
    packageName => {
      const libraryScript = readProjectFile(`node_modules/${packageName}/android/build.gradle`);
      const [cameraXVersion] = findCaptures(libraryScript, /camerax_version = "(.+)"/g);

      expect(readProjectFile('docs/phone-release.md')).toContain(`CameraX ${cameraXVersion} `);
    },
  );

  test('does not sign a release with the debug key', () => {
    expect(findCaptures(buildScript, /release \{\s+signingConfig (\S+)/g)).toEqual([
      'signingConfigs.release',
    ]);
  });
});
