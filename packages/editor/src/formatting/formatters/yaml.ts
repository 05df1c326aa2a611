import * as yaml from 'prettier/plugins/yaml';
import { isAlias, isNode, isScalar, parseAllDocuments, visit } from 'yaml';
import {
  requireNoneLost,
  requireSameSequence,
  templateTags,
  words,
  type Token,
  type Tokenizer,
} from '../guards';
import { prettify } from '../prettier';
import type { Formatter } from '../types';

/** Each node's depth and value. */
const data: Tokenizer = (text) => {
  const tokens: Token[] = [];
  for (const document of parseAllDocuments(text, { schema: 'failsafe', uniqueKeys: false })) {
    visit(document, (_key, node, path) => {
      // A missing value may be written as `? key` or as `key:`.
      if (!isNode(node) || (isScalar(node) && node.type === 'PLAIN' && !node.source)) return;
      const value = isScalar(node) || isAlias(node) ? node.source : '';
      tokens.push({ value: `${path.length} ${value}`, offset: node.range?.[0] ?? 0 });
    });
  }
  return tokens;
};

export const formatYaml: Formatter = async (text, { indentSize }) => {
  // YAML forbids tabs in indentation.
  const formatted = await prettify(text, { indentSize, useTabs: false }, { parser: 'yaml', plugins: [yaml] });
  requireSameSequence(text, formatted, templateTags);
  requireSameSequence(text, formatted, data);
  requireNoneLost(text, formatted, words);
  return formatted;
};
