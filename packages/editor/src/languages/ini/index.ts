import { lexerGrammar } from '../stream';
import { streamParser } from '../stream/lexer';
import { iniLexer } from './lexer';

export const grammar = lexerGrammar(iniLexer);

/** For text inside another language, such as a Markdown fence. */
export const parser = streamParser(iniLexer);
