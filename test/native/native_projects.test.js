// Values that the native projects must repeat from the JavaScript side.
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {DOMParser} from '@xmldom/xmldom';
import {parse as parsePlist} from 'plist';
import {version} from '../../package.json';
import {parseCaptureLink} from '../../src/rules/capture';
import {DARK_THEME, LIGHT_THEME} from '../../src/theme/tokens';

const SHORTCUT_CAPTURES = [
  {isTodo: false, text: ''},
  {isTodo: true, text: ''},
];

const readText = path => readFileSync(path, 'utf8');

function readAndroidElements(path, tagName) {
  const xml = readText(`android/app/src/${path}`);
  const document = new DOMParser().parseFromString(xml, 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
}

describe('Android', () => {
  test('the version is that of package.json', () => {
    expect(readText('android/app/build.gradle')).toContain(
      `versionName '${version}'`,
    );
  });

  test.each(['full', 'lite'])('the %s shortcuts are capture links', flavor => {
    const urls = readAndroidElements(
      `${flavor}/res/xml/shortcuts.xml`,
      'intent',
    ).map(intent => intent.getAttribute('android:data'));
    expect(urls.map(parseCaptureLink)).toEqual(SHORTCUT_CAPTURES);
  });

  test.each([
    ['values', LIGHT_THEME],
    ['values-night', DARK_THEME],
  ])(
    'the colours in %s are those of the theme',
    (directory, {accent, canvas}) => {
      const colors = readAndroidElements(
        `main/res/${directory}/colors.xml`,
        'color',
      ).map(color => [color.getAttribute('name'), color.textContent]);
      expect(Object.fromEntries(colors)).toMatchObject({accent, canvas});
    },
  );
});

describe('iOS', () => {
  const info = parsePlist(readText('ios/Tuckleaf/Info.plist'));
  const project = readText('ios/Tuckleaf.xcodeproj/project.pbxproj');
  const findInProject = pattern =>
    Array.from(project.matchAll(pattern), match => match[1]);

  test('each configuration has the version of package.json', () => {
    const versions = findInProject(/MARKETING_VERSION = (.+);/g);
    expect(new Set(versions)).toEqual(new Set([version]));
  });

  test('the shortcuts are capture links', () => {
    const urls = info.UIApplicationShortcutItems.map(
      item => item.UIApplicationShortcutItemType,
    );
    expect(urls.map(parseCaptureLink)).toEqual(SHORTCUT_CAPTURES);
  });

  test('UIAppFonts lists exactly the font files', () => {
    const fontPaths = readdirSync('assets/fonts')
      .filter(fileName => fileName.endsWith('.ttf'))
      .map(fileName => `fonts/${fileName}`);
    expect(new Set(info.UIAppFonts)).toEqual(new Set(fontPaths));
  });

  test.each(findInProject(/path = ([^;]+); sourceTree = "<group>"/g))(
    'the referenced file %s exists',
    path => {
      expect(existsSync(`ios/${path}`)).toBe(true);
    },
  );
});
