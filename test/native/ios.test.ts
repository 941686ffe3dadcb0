import { basename, dirname, join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {
  captures,
  exists,
  filesUnder,
  read,
  readXml,
  root,
} from './projectFiles';

const projectPath = 'ios/Dueleaf.xcodeproj/project.pbxproj';
const catalog = 'ios/Dueleaf/Images.xcassets';
const project = xcode.project(join(root, projectPath)).parseSync();
const { objects } = project.hash.project;
const info = plist.parse(read('ios/Dueleaf/Info.plist'));

const unquote = (text = '') => text.replaceAll('"', '');

function sourcePathsIn(id, folder) {
  const item = objects.PBXGroup[id] ?? objects.PBXFileReference[id];
  const isGenerated =
    item.path === 'Pods' || item.sourceTree === 'BUILT_PRODUCTS_DIR';
  if (isGenerated) {
    return [];
  }
  const path = join(folder, unquote(item.path));
  return (
    item.children?.flatMap(({ value }) => sourcePathsIn(value, path)) ?? [path]
  );
}

const fileNamesIn = phase =>
  phase.files.map(({ value }) => {
    const file = objects.PBXFileReference[objects.PBXBuildFile[value].fileRef];
    return basename(unquote(file.path));
  });

test('the Xcode project names only files that exist', () => {
  const { mainGroup } = project.getFirstProject().firstProject;
  const paths = sourcePathsIn(mainGroup, 'ios');

  expect(paths).toContain('ios/Dueleaf/AppDelegate.swift');
  expect(paths.filter(path => !exists(path))).toEqual([]);
});

test('the Xcode project and its scheme refer only to objects of the project', () => {
  const scheme = readXml(
    'ios/Dueleaf.xcodeproj/xcshareddata/xcschemes/Dueleaf.xcscheme',
  );
  const defined = Object.keys(objects).flatMap(section =>
    Object.keys(objects[section]),
  );
  const named = captures(
    read(projectPath) + JSON.stringify(scheme),
    /\b([0-9A-F]{24})\b/g,
  );

  expect(named.filter(id => !defined.includes(id))).toEqual([]);
});

test('the asset catalog lists exactly the pictures that it holds', () => {
  const listed = filesUnder(catalog, /Contents\.json$/).flatMap(path =>
    (JSON.parse(read(path)).images ?? [])
      .filter(image => image.filename)
      .map(image => `${dirname(path)}/${image.filename}`),
  );

  expect(listed.sort()).toEqual(filesUnder(catalog, /\.png$/).sort());
});

test('the launch screen shows a picture from the asset catalog', () => {
  const storyboard = readXml(
    `ios/Dueleaf/${info.UILaunchStoryboardName}.storyboard`,
  );
  const { view } = storyboard.document.scenes.scene.objects.viewController;

  expect(exists(`${catalog}/${view.subviews.imageView.image}.imageset`)).toBe(
    true,
  );
});

test('the scene manifest names a delegate that is compiled', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;

  expect(scene.UISceneDelegateClassName).toBe(
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  );
  expect(fileNamesIn(project.pbxSourcesBuildPhaseObj())).toContain(
    'SceneDelegate.swift',
  );
});

test('the text and icon fonts are bundled and registered', () => {
  const fonts = [
    'MaterialDesignIcons.ttf',
    'Roboto-Bold.ttf',
    'Roboto-Medium.ttf',
    'Roboto-Regular.ttf',
  ];
  const fromProject = fileNamesIn(project.pbxResourcesBuildPhaseObj()).filter(
    name => name.endsWith('.ttf'),
  );
  const fromPod = filesUnder(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    /\.ttf$/,
  ).map(path => basename(path));

  expect([...fromProject, ...fromPod].sort()).toEqual(fonts);
  expect(info.UIAppFonts).toEqual(fonts);
});
