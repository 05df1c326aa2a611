import { printParseErrorCode, visit } from 'jsonc-parser';
import * as babel from 'prettier/plugins/babel';
import * as estree from 'prettier/plugins/estree';
import { errorOnLine } from '../errors';
import { matching, requireSameSequence } from '../guards';
import { prettify, withPrinter } from '../prettier';
import type { Formatter } from '../types';

const exactNumbers = withPrinter<{ type: string; extra: { raw: string } }>(estree, 'estree', ({ print }) => ({
  print: (path, ...rest) =>
    path.node.type === 'NumericLiteral' ? path.node.extra.raw : print(path, ...rest),
}));

const values = matching(/"[^"\\]*(?:\\.[^"\\]*)*"|\/\/.*|\/\*[^]*?\*\/|[^\s,:[\]{}"/]+|[[\]{}]/g, (token) =>
  token.startsWith('/') ? '' : token,
);

/** Prettier alone would accept any JavaScript literal. Comments and trailing commas are allowed. */
function validate(text: string) {
  visit(
    text,
    {
      onError(code, _offset, _length, line) {
        const cause = printParseErrorCode(code).replace(/\B[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
        throw errorOnLine(line + 1, `${cause}.`);
      },
    },
    { allowTrailingComma: true, allowEmptyContent: true },
  );
}

export const formatJson: Formatter = async (text, options) => {
  validate(text);
  const formatted = await prettify(text, options, { parser: 'json', plugins: [babel, exactNumbers] });
  requireSameSequence(text, formatted, values);
  return formatted;
};
