import { captures, read } from './projectFiles';

const app = JSON.parse(read('app.json'));
const gradle = read('android/app/build.gradle');
const xcodeProject = read('ios/Dueleaf.xcodeproj/project.pbxproj');

test('package.json and both systems carry the version in app.json', () => {
  expect(JSON.parse(read('package.json')).version).toBe(app.version);
  expect(captures(gradle, /versionName "(.+)"/g)).toEqual([app.version]);
  expect(captures(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([
    app.version,
    app.version,
  ]);
});

test('both systems start the component that app.json names', () => {
  const activity = read(
    'android/app/src/main/java/app/dueleaf/MainActivity.kt',
  );
  const scene = read('ios/Dueleaf/SceneDelegate.swift');

  expect(app.name).toBe('Dueleaf');
  expect(activity).toContain('getMainComponentName(): String = "Dueleaf"');
  expect(scene).toContain('withModuleName: "Dueleaf"');
});
