import { lexerGrammar } from '../stream';
import { iniLexer } from './lexer';

export const grammar = lexerGrammar(iniLexer);
