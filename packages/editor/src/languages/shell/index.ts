import { lexerGrammar } from '../stream';
import { shellLexer } from './lexer';

export const grammar = lexerGrammar(shellLexer);
