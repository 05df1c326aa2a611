/** The lexical rules of an imported language. Plain data: never code or patterns. */
export interface UserGrammar {
  caseSensitive: boolean;
}
