import { lexerGrammar } from '../stream';
import { rcLexer } from './lexer';

export const grammar = lexerGrammar(rcLexer);
