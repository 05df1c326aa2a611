import { closeBrackets, closeBracketsKeymap } from '@codemirror/autocomplete';
import { insertNewlineAndIndent } from '@codemirror/commands';
import { bracketMatching, foldGutter, indentOnInput, syntaxHighlighting } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { keymap } from '@codemirror/view';
import type { GrammarId, Language } from '@tabbed/core';
import { highlighters } from './theme';

export { toggleComment } from '@codemirror/commands';
export { foldAll, toggleFold, unfoldAll } from '@codemirror/language';
export { syntaxTheme } from './theme';

const script = async (jsx: boolean, typescript: boolean) =>
  (await import('@codemirror/lang-javascript')).javascript({ jsx, typescript });
const cpp = async () => (await import('@codemirror/lang-cpp')).cpp();

const grammars: Partial<Record<GrammarId, () => Promise<Extension>>> = {
  javascript: () => script(false, false),
  typescript: () => script(false, true),
  jsx: () => script(true, false),
  tsx: () => script(true, true),
  c: cpp,
  cpp,
  python: async () => (await import('@codemirror/lang-python')).python(),
  java: async () => (await import('@codemirror/lang-java')).java(),
  go: async () => (await import('@codemirror/lang-go')).go(),
  rust: async () => (await import('@codemirror/lang-rust')).rust(),
  php: async () => (await import('@codemirror/lang-php')).php(),
  sql: async () => (await import('@codemirror/lang-sql')).sql(),
  html: async () => (await import('@codemirror/lang-html')).html(),
  css: async () => (await import('@codemirror/lang-css')).css(),
  json: async () => (await import('@codemirror/lang-json')).json(),
  xml: async () => (await import('@codemirror/lang-xml')).xml(),
  yaml: async () => (await import('@codemirror/lang-yaml')).yaml(),
  markdown: async () => (await import('@codemirror/lang-markdown')).markdown({ pasteURLAsLink: false }),
};

/**
 * Everything that makes a document behave as code: grammar, colours, folding, indentation (the Enter key
 * included), bracket matching and pairing, comment tokens. A language without a grammar gets nothing.
 */
export async function loadLanguage({ grammar }: Language): Promise<Extension> {
  if (typeof grammar !== 'string') return [];
  return [
    (await grammars[grammar]?.()) ?? [],
    highlighters.map((highlighter) => syntaxHighlighting(highlighter)),
    indentOnInput(),
    closeBrackets(),
    bracketMatching(),
    foldGutter(),
    keymap.of([...closeBracketsKeymap, { key: 'Enter', run: insertNewlineAndIndent }]),
  ];
}
