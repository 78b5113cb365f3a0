import {readFileSync} from 'node:fs';

import {APP_LINK_PREFIX} from '@spritzfolk/rules/links';

import createBabelConfig from '../../../babel.config';
import {fonts} from '../../../src/theme';

const infoPlist = readFileSync('ios/Spritzfolk/Info.plist', 'utf8');
const xcodeProject = readFileSync(
  'ios/Spritzfolk.xcodeproj/project.pbxproj',
  'utf8',
);
const manifest = readFileSync(
  'android/app/src/main/AndroidManifest.xml',
  'utf8',
);

test.each(Object.values(fonts))('iOS bundles and registers %s', font => {
  expect(xcodeProject).toContain(`${font}.ttf in Resources`);
  expect(infoPlist).toContain(`<string>${font}.ttf</string>`);
});

test('both projects register the link scheme', () => {
  const scheme = APP_LINK_PREFIX.replace('://', '');
  expect(infoPlist).toContain(`<string>${scheme}</string>`);
  expect(manifest).toContain(`android:scheme="${scheme}"`);
});

describe('SPRITZFOLK_SERVER_URL in a release build', () => {
  afterEach(() => jest.restoreAllMocks());

  function loadReleaseConfig(serverUrl) {
    jest.replaceProperty(process, 'env', {SPRITZFOLK_SERVER_URL: serverUrl});
    return createBabelConfig({
      cache: {using: getValue => getValue()},
      env: name => name === 'production',
    });
  }

  test('an HTTPS origin is accepted', () => {
    expect(() => loadReleaseConfig('https://example.com')).not.toThrow();
  });

  test.each([
    undefined,
    '',
    'example.com',
    'http://example.com',
    'https://example.com/v1',
  ])('%p fails the build', serverUrl => {
    expect(() => loadReleaseConfig(serverUrl)).toThrow('HTTPS origin');
  });
});
