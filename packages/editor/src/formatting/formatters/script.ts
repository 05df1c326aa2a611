import * as babel from 'prettier/plugins/babel';
import * as estree from 'prettier/plugins/estree';
import { requireNoneLost, words } from '../guards';
import { prettify } from '../prettier';
import type { Formatter } from '../types';

/** JavaScript, JSX, TypeScript and TSX. Babel reads TypeScript too, at a third of the compiler's size. */
export const formatScript: Formatter = async (text, options) => {
  const typed = options.formatter === 'typescript' || options.formatter === 'tsx';
  const formatted = await prettify(text, options, {
    parser: typed ? 'babel-ts' : 'babel',
    plugins: [babel, estree],
    // In TSX, and only there, `<T,>() => {}` needs its comma. Prettier goes by the file's name.
    filepath: options.formatter === 'typescript' ? 'document.ts' : 'document.tsx',
    quoteProps: 'preserve',
  });
  requireNoneLost(text, formatted, words);
  return formatted;
};
