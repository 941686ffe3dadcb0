import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const root = resolve(__dirname, '../..');

export const exists = path => existsSync(resolve(root, path));

export const read = path => readFileSync(resolve(root, path), 'utf8');

export const filesUnder = (folder, pattern) =>
  readdirSync(resolve(root, folder), { recursive: true })
    .map(name => `${folder}/${name}`)
    .filter(path => pattern.test(path));

export const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => name === 'uses-permission',
});

/** Throws if the file is not well-formed. */
export const readXml = path => xmlParser.parse(read(path), true);

export const nativeLibraries = Object.keys(
  JSON.parse(read('package.json')).dependencies,
).filter(name => exists(`node_modules/${name}/android/src`));
