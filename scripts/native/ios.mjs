import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { captures, filesIn, inProject, read } from './project.mjs';

const APP = 'ios/CardShopPoint';

/** Reads Xcode's old-style property list: `{ key = value; }` and `( item, )`. */
function parseProject() {
  const text = read(`${APP}.xcodeproj/project.pbxproj`);
  const tokens = text
    .match(/\/\*[^]*?\*\/|\/\/.*|"(?:\\.|[^"\\])*"|[\w$./]+|\S/g)
    .filter(token => !/^\/[*/]/.test(token));
  const accept = token => tokens[0] === token && tokens.shift();
  const expect = token => assert(accept(token), `expected ${token} before ${tokens.slice(0, 5)}`);
  function value() {
    if (accept('{')) {
      const entries = {};
      while (!accept('}')) {
        const key = value();
        assert(!(key in entries), `${key} is defined twice`);
        expect('=');
        entries[key] = value();
        expect(';');
      }
      return entries;
    }
    if (accept('(')) {
      const items = [];
      while (!accept(')')) {
        items.push(value());
        expect(',');
      }
      return items;
    }
    return tokens.shift().replace(/^"|"$/g, '');
  }
  return value().objects;
}

/** The files of one build phase, as paths from the project's root. */
export function builtFiles(phase) {
  const objects = parseProject();
  const { files } = Object.values(objects).find(object => object.isa === phase);
  return files.map(id => inProject('ios', objects[objects[id].fileRef].path));
}

export function checkXcodeProject() {
  const objects = parseProject();
  for (const id of captures(JSON.stringify(objects), /"([0-9A-F]{24})"/g)) {
    assert(objects[id], `no object has the id ${id}`);
  }
  const sources = builtFiles('PBXSourcesBuildPhase');
  const built = [...sources, ...builtFiles('PBXResourcesBuildPhase')];
  for (const file of built) assert(existsSync(file), `${file} is missing`);
  for (const file of filesIn(APP).filter(name => name.endsWith('.swift'))) {
    assert(sources.includes(inProject(file)), `${file} is not compiled`);
  }
  return `${built.length} sources and resources exist`;
}

export function checkAssetCatalog() {
  const files = filesIn(`${APP}/Images.xcassets`);
  const icons = files
    .filter(file => file.endsWith('Contents.json'))
    .flatMap(file =>
      (JSON.parse(read(file)).images ?? []).map(image => inProject(dirname(file), image.filename)),
    );
  assert(icons.length > 0, 'there is no app icon');
  // Byte 25 of a PNG is its colour type, and 2 is plain RGB.
  for (const icon of icons) assert(readFileSync(icon)[25] === 2, `${icon} has an alpha channel`);

  const [color] = captures(read(APP, 'Info.plist'), /UIColorName<\/key>\s*<string>(\w+)/g);
  assert(
    files.some(file => file.includes(`/${color}.colorset/`)),
    'the launch colour is missing',
  );
  return 'an opaque icon and the launch colour';
}
