import { lexerGrammar } from '../stream';
import { streamParser } from '../stream/lexer';
import { shellLexer } from './lexer';

export const grammar = lexerGrammar(shellLexer);

/** For text inside another language, such as a Markdown fence. */
export const parser = streamParser(shellLexer);
