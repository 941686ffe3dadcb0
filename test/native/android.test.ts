import {
  captures,
  exists,
  filesUnder,
  nativeLibraries,
  read,
  readXml,
} from './projectFiles';

const main = 'android/app/src/main';
const gradle = read('android/app/build.gradle');

const permissionsIn = folder =>
  readXml(`${folder}/AndroidManifest.xml`).manifest['uses-permission'] ?? [];

function resourcesDefinedBy(path) {
  const [, type, name] = path.match(/res\/([a-z]+)[^/]*\/(\w+)/);
  return type === 'values'
    ? [...read(path).matchAll(/<(color|string|style) name="(\w+)"/g)].map(
        match => `${match[1]}/${match[2]}`,
      )
    : [`${type}/${name}`];
}

test('the XML is well-formed and names only resources that exist', () => {
  const defined = filesUnder(`${main}/res`, /\.(xml|png)$/).flatMap(
    resourcesDefinedBy,
  );
  const documents = filesUnder('android/app/src', /\.xml$/).map(readXml);
  const named = captures(JSON.stringify(documents), /"@(\w+\/\w+)"/g);

  expect(named).toContain('mipmap/ic_launcher');
  expect(named.filter(name => !defined.includes(name))).toEqual([]);
});

test('the icons draw the same leaf as the mark', () => {
  const [leaf] = captures(
    read(`${main}/res/values/strings.xml`),
    /name="leaf_path".*?>(.+)</g,
  );

  expect(leaf).toBe(readXml('src/assets/mark.svg').svg.path.d);
});

test('the fonts are packed under fonts/ among the assets', () => {
  const [assets] = captures(gradle, /assets\.srcDir "(.+)"/g);
  const missing = ['Roboto-Regular', 'Roboto-Medium', 'Roboto-Bold'].filter(
    family => !exists(`android/app/${assets}/fonts/${family}.ttf`),
  );

  expect(missing).toEqual([]);
});

test('no permission of the app or of a library survives into the release', () => {
  const ours = [main, 'android/app/src/release'].flatMap(permissionsIn);
  const theirs = [
    'node_modules/react-native/ReactAndroid/src/main',
    ...nativeLibraries.map(name => `node_modules/${name}/android/src/main`),
  ].flatMap(permissionsIn);
  const removed = ours
    .filter(permission => permission['tools:node'] === 'remove')
    .map(permission => permission['android:name']);

  const surviving = [...ours, ...theirs]
    .map(permission => permission['android:name'])
    .filter(name => !removed.includes(name));

  expect(surviving).toEqual([]);
});
