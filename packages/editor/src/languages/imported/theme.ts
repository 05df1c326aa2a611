import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { UserGrammar } from '@tabbed/core';
import { readable } from './contrast';
import { classOf } from './tags';

/** CodeMirror's `&dark` works only in base themes, which two panes with different definitions would share. */
const schemeClass = EditorView.editorAttributes.compute([EditorView.darkTheme], (state) => ({
  class: state.facet(EditorView.darkTheme) ? 'udl-dark' : 'udl-light',
}));

/** A definition's colours and font styles, in both schemes. */
export function definitionTheme({ styles }: UserGrammar): Extension {
  const rules = (['light', 'dark'] as const).flatMap((scheme) =>
    styles.map(({ name, color, bold, italic, underline }) => [
      `&.udl-${scheme} .${classOf(name)}`,
      {
        ...(color && { color: readable(color, scheme) }),
        ...(bold && { fontWeight: 'bold' }),
        ...(italic && { fontStyle: 'italic' }),
        ...(underline && { textDecoration: 'underline' }),
      },
    ]),
  );
  return [schemeClass, EditorView.theme(Object.fromEntries(rules))];
}
