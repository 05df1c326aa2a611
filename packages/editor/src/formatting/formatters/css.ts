import * as postcss from 'prettier/plugins/postcss';
import { requireNoneLost, requireSameSequence, templateTags, words } from '../guards';
import { prettify } from '../prettier';
import type { Formatter } from '../types';

export const formatCss: Formatter = async (text, options) => {
  const formatted = await prettify(text, options, { parser: 'css', plugins: [postcss] });
  requireSameSequence(text, formatted, templateTags);
  requireNoneLost(text, formatted, words);
  return formatted;
};
