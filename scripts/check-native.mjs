// What can be checked of the phone apps without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAndroidResources, checkLaunchMode } from './native/android.mjs';
import { checkAutolinking, checkCodegen } from './native/billing.mjs';
import { checkBundle, checkReleaseAddress } from './native/bundles.mjs';
import { checkFonts } from './native/fonts.mjs';
import { checkAssetCatalog, checkXcodeProject } from './native/ios.mjs';
import { checkSyntax, checkXml } from './native/syntax.mjs';
import { checkVersion } from './native/version.mjs';

const scratch = mkdtempSync(join(tmpdir(), 'card-shop-native-'));

/** Each check throws, or returns a few words on what it found. */
const checks = {
  'Billing codegen': () => checkCodegen(scratch),
  Autolinking: checkAutolinking,
  'Swift syntax': () => checkSyntax('swift', /\.swift$/),
  'Kotlin syntax': () => checkSyntax('kotlin', /\.kt$/),
  'XML and property lists': checkXml,
  'Xcode project': checkXcodeProject,
  'iOS asset catalog': checkAssetCatalog,
  'Android resources': checkAndroidResources,
  'Android launch mode': checkLaunchMode,
  Version: checkVersion,
  Fonts: checkFonts,
  'iOS release bundle': () => checkBundle('ios', scratch),
  'Android release bundle': () => checkBundle('android', scratch),
  'Backend address': () => checkReleaseAddress(scratch),
};

for (const [name, check] of Object.entries(checks)) {
  try {
    console.log(`ok    ${name}: ${check()}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${error.message}`);
    process.exitCode = 1;
  }
}
rmSync(scratch, { recursive: true, force: true });
