import { lexerGrammar } from '../stream';
import { streamParser } from '../stream/lexer';
import { rcLexer } from './lexer';

export const grammar = lexerGrammar(rcLexer);

/** For text inside another language, such as a Markdown fence. */
export const parser = streamParser(rcLexer);
