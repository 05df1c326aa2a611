import * as babel from 'prettier/plugins/babel';
import * as estree from 'prettier/plugins/estree';
import * as html from 'prettier/plugins/html';
import * as postcss from 'prettier/plugins/postcss';
import { matching, damageAt, requireNoneLost, shield, templateTags, words } from '../guards';
import { prettify, withPrinter } from '../prettier';
import type { Formatter } from '../types';

const scriptsWithExactStrings = withPrinter(estree, 'estree', () => ({ embed: undefined }));

/** The contents of elements that show their white space, less a first line break, which browsers drop. */
const preformatted = matching(/<(pre|textarea)\b[^>]*>[^]*?<\/\1\s*>/gi, (element) =>
  element.replace(/<[^>]*>/g, '').replace(/^\n/, ''),
);

export const formatHtml: Formatter = async (text, options) => {
  if (text.includes(shield)) throw damageAt(text, text.indexOf(shield));
  // Template engines such as Django's don't read a tag that is wrapped over lines.
  const unbreakable = text.replace(/\{\{.*?\}\}|\{%.*?%\}|\{#.*?#\}|<%.*?%>/g, (tag) =>
    tag.replaceAll(' ', shield),
  );
  const shielded = await prettify(unbreakable, options, {
    parser: 'html',
    plugins: [html, postcss, babel, scriptsWithExactStrings],
    embeddedLanguageFormatting: 'auto',
    quoteProps: 'preserve',
  });
  const formatted = shielded.replaceAll(shield, ' ');
  for (const tokens of [templateTags, preformatted, words]) requireNoneLost(text, formatted, tokens);
  return formatted;
};
