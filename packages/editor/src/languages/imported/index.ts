import type { Language, UserGrammar } from '@tabbed/core';
import { lexerGrammar } from '../stream';
import type { Grammar } from '../window/lexicon';
import { importedLexer } from './lexer';
import { definitionTheme } from './theme';

export function importedGrammar(definition: UserGrammar, { lineComment, blockComment }: Language): Grammar {
  const commentTokens = {
    line: lineComment ?? undefined,
    block: blockComment ? { open: blockComment[0], close: blockComment[1] } : undefined,
  };
  const lexer = { ...importedLexer(definition), languageData: { commentTokens } };
  return lexerGrammar(lexer, definitionTheme(definition));
}
