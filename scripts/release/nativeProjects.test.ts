import { readFileSync } from 'node:fs';
import { iosBundleId, name as appName } from '../../app.json';
import { fonts } from '../../src/theme';

const XCODE_PROJECT_PATH = 'ios/Doorstep.xcodeproj/project.pbxproj';

function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

describe.each(Object.values(fonts))('the font %s', fontName => {
  const fileName = `${fontName}.ttf`;

  it('is a resource of the iOS target', () => {
    expect(readText(XCODE_PROJECT_PATH)).toContain(`${fileName} in Resources`);
  });

  it('is registered in Info.plist', () => {
    expect(readText('ios/Doorstep/Info.plist')).toContain(fileName);
  });

  it('has an identical copy in the Android assets', () => {
    const source = readFileSync(`src/assets/fonts/${fileName}`);
    const copy = readFileSync(`android/app/src/main/assets/fonts/${fileName}`);
    expect(copy.equals(source)).toBe(true);
  });
});

describe('the release builds minify, as the release check does', () => {
  it('in Xcode', () => {
    expect(readText(XCODE_PROJECT_PATH)).toMatch(
      /EXTRA_PACKAGER_ARGS = "--minify true";[^}]*\};\s*name = Release;/,
    );
  });

  it('in Gradle', () => {
    expect(readText('android/app/build.gradle')).toContain(
      'extraPackagerArgs = ["--minify", "true"]',
    );
  });
});

describe('app.json', () => {
  it('has the bundle id of every iOS build configuration', () => {
    const bundleIds = readText(XCODE_PROJECT_PATH).match(
      /(?<=PRODUCT_BUNDLE_IDENTIFIER = )[^;]+/g,
    );
    expect(bundleIds).toEqual([iosBundleId, iosBundleId]);
  });

  it.each([
    'ios/Doorstep/SceneDelegate.swift',
    'android/app/src/main/java/com/doorstep/app/MainActivity.kt',
  ])('has the component name that %s starts', filePath => {
    expect(readText(filePath)).toContain(`"${appName}"`);
  });
});
