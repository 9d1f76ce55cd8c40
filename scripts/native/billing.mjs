import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { captures, nativeFiles, read, runTool } from './project.mjs';

const billing = JSON.parse(read('modules/billing/package.json'));

const withoutSpaces = text => text.replace(/\s+/g, '');
const source = pattern =>
  withoutSpaces(
    nativeFiles(pattern)
      .map(file => read(file))
      .join(''),
  );

/** Turns Java's `getPrice(String id, Promise promise)` into Kotlin's override of it. */
function kotlinOverride(signature) {
  const types = { double: 'Double', boolean: 'Boolean' };
  const swapped = signature.replace(
    /(\w+) (\w+)/g,
    (_, type, name) => `${name}:${types[type] ?? type}`,
  );
  return `override fun ${swapped}`;
}

function assertHas(code, language, declaration) {
  assert(code.includes(withoutSpaces(declaration)), `${language} lacks ${declaration}`);
}

/** Generates the module's native interfaces, and finds each method in the three languages. */
export function checkCodegen(scratch) {
  const script = 'react-native/scripts/generate-codegen-artifacts.js';
  runTool(script, '-p', 'modules/billing', '-t', 'all', '-s', 'library', '-o', scratch);
  const output = readdirSync(scratch, { recursive: true });
  const generated = ending =>
    read(
      scratch,
      output.find(file => file.endsWith(ending)),
    );
  const java = generated('NativeBillingSpec.java');
  const header = generated(join(billing.codegenConfig.name, `${billing.codegenConfig.name}.h`));
  const [kotlin, adapter, swift] = ['kt', 'mm', 'swift'].map(extension =>
    source(new RegExp(`^modules/billing/.+\\.${extension}$`)),
  );

  const methods = captures(java, /abstract void (.+);/g);
  const selectors = captures(header.match(/@protocol[^]+?@end/)[0], /(- \([^;]+);/g);
  assert(methods.length > 0 && methods.length === selectors.length, 'generated no methods');
  for (const method of methods) {
    const [name] = method.split('(');
    assertHas(kotlin, 'Kotlin', kotlinOverride(method));
    assertHas(adapter, 'Objective-C++', `[_store ${name}:`);
    assertHas(swift, 'Swift', `public func ${name}(`);
  }
  for (const selector of selectors) assertHas(adapter, 'Objective-C++', `${selector} {`);
  for (const emitter of captures(java, /void (emit\w+)/g)) {
    assertHas(kotlin, 'Kotlin', `${emitter}(`);
    assertHas(adapter, 'Objective-C++', `${emitter}]`);
  }
  const [moduleName] = captures(java, /NAME = "(\w+)"/g);
  const provider = billing.codegenConfig.ios.modulesProvider[moduleName];
  assertHas(adapter, 'Objective-C++', `@implementation ${provider} {`);
  return `${methods.length} methods in Kotlin, Objective-C++ and Swift`;
}

export function checkAutolinking() {
  const { dependencies } = JSON.parse(runTool('react-native/cli.js', 'config'));
  const { ios, android } = dependencies[billing.name]?.platforms ?? {};
  assert(ios?.podspecPath, 'CocoaPods would not find the billing module');
  assert(android?.packageInstance, 'Gradle would not find the billing module');
  assert.equal(android.libraryName, billing.codegenConfig.name);
  return `${Object.keys(dependencies).length} native packages, billing among them`;
}
