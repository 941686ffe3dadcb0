import { execFileSync } from 'node:child_process';
import {
  captures,
  filesUnder,
  nativeLibraries,
  read,
  root,
} from './projectFiles';

test('every native library is linked on both systems', () => {
  const { dependencies } = JSON.parse(
    execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'config'],
      { cwd: root, encoding: 'utf8' },
    ),
  );
  const linkedOn = system =>
    Object.keys(dependencies).filter(
      name => dependencies[name].platforms[system],
    );

  expect(linkedOn('android')).toEqual(nativeLibraries);
  expect(linkedOn('ios')).toEqual(nativeLibraries);
});

test('the installed PDF library logs neither the HTML nor the options that hold it', () => {
  const sourceIn = folder =>
    filesUnder(`node_modules/react-native-html-to-pdf/${folder}`, /\.(kt|mm)$/)
      .map(read)
      .join('\n');
  const androidLogs = captures(sourceIn('android/src'), /(Log\.\w+\(.*)/g);

  expect(
    androidLogs.filter(line => /\$\{?(options|m?html)/i.test(line)),
  ).toEqual([]);
  expect(sourceIn('ios')).not.toMatch(/NSLog|RCTLog|os_log/);
});
