import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import swiftGrammar from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { PROJECT_ROOT } from './project';

const TARGET_DIRECTORY = path.join(PROJECT_ROOT, 'targets/widget');

registerDynamicLanguage({ swift: swiftGrammar });

/** tree-sitter marks unexpected text with an ERROR node, and a missing token with an empty one. */
function findErrorLineNumbers(node: SgNode): number[] {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError ? [node.range().start.line + 1] : node.children().flatMap(findErrorLineNumbers);
}

function findSyntaxErrors(source: string): number[] {
  return findErrorLineNumbers(parse('swift', source).root());
}

test('the Swift parser reports an unexpected token', () => {
  assert.notDeepEqual(findSyntaxErrors('let count = = 2\n'), []);
});

test('the Swift parser reports a missing brace', () => {
  assert.notDeepEqual(findSyntaxErrors('struct Card {\n  let name: String\n'), []);
});

for (const fileName of readdirSync(TARGET_DIRECTORY).filter((name) => name.endsWith('.swift'))) {
  test(`${fileName} has no syntax error`, () => {
    const source = readFileSync(path.join(TARGET_DIRECTORY, fileName), 'utf8');
    assert.deepEqual(findSyntaxErrors(source), []);
  });
}
