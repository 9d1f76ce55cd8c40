import assert from 'node:assert/strict';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { nativeFiles, read } from './project.mjs';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks what it skipped as ERROR, and what it had to invent as an empty node. */
function firstFault(node) {
  if (node.kind() === 'ERROR' || node.text() === '') return node;
  return node.children().map(firstFault).find(Boolean);
}

/** Syntax only: types need the compilers. */
export function checkSyntax(language, pattern) {
  const files = nativeFiles(pattern);
  assert(files.length > 0, `no ${language} files`);
  for (const file of files) {
    const fault = firstFault(parse(language, read(file)).root());
    assert(!fault, `${file}:${fault?.range().start.line + 1} does not parse`);
  }
  return `${files.length} files`;
}

export function checkXml() {
  const files = nativeFiles(/\.(xml|plist|xcprivacy|xcscheme)$/);
  for (const file of files) {
    const { err } = XMLValidator.validate(read(file));
    assert(!err, `${file}:${err?.line} ${err?.msg}`);
  }
  return `${files.length} files are well formed`;
}
