import type { Extension } from '@codemirror/state';
import type { ColorScheme, Language } from '@tabbed/core';

/**
 * Everything that makes a document behave as code: grammar, colours, folding, indentation (the Enter key
 * included), bracket matching and pairing, comment tokens. A language without a grammar gets nothing.
 */
export async function loadLanguage(_language: Language): Promise<Extension> {
  return [];
}

/** The syntax colours of one scheme. */
export function syntaxTheme(_scheme: ColorScheme): Extension {
  return [];
}
