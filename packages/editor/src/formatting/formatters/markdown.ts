import { GFM, parser } from '@lezer/markdown';
import * as markdown from 'prettier/plugins/markdown';
import { utils } from 'prettier/doc';
import { requireSameSequence, shield, templateTags, type Token, type Tokenizer } from '../guards';
import { prettify, withPrinter } from '../prettier';
import type { Formatter } from '../types';

/** Prettier trims each line of a code block, so trailing spaces are shielded until it is done. */
const exactCode = withPrinter<{ type: string }>(markdown, 'mdast', ({ print }) => ({
  print(path, ...rest) {
    const printed = print(path, ...rest);
    if (path.node.type !== 'code') return printed;
    return utils.mapDoc(printed, (part) =>
      typeof part === 'string' && /[ \t]$/.test(part) ? part + shield : part,
    );
  },
}));

const outlineParser = parser.configure(GFM);
const structural = /^(ListItem|Blockquote|Emphasis|StrongEmphasis|Strikethrough|InlineCode)$/;

/** The structure that a second parser sees, with the exact lines of code blocks. */
const outline: Tokenizer = (text) => {
  const tokens: Token[] = [];
  outlineParser.parse(text).iterate({
    enter({ name, from: offset, to }) {
      if (structural.test(name)) tokens.push({ value: name, offset });
      if (name !== 'CodeText') return;
      for (const line of text.slice(offset, to).split('\n')) {
        if (line.trim()) tokens.push({ value: line.trimStart(), offset });
      }
    },
  });
  return tokens;
};

export const formatMarkdown: Formatter = async (text, { indentSize }) => {
  const shielded = await prettify(
    text,
    // Nested lists are measured in columns, which tabs would make depend on the reader.
    { indentSize, useTabs: false },
    { parser: 'markdown', plugins: [exactCode] },
  );
  const formatted = shielded.replace(new RegExp(`(?<=[ \t])${shield}`, 'g'), '');
  requireSameSequence(text, formatted, templateTags);
  requireSameSequence(text, formatted, outline);
  return formatted;
};
