import type { EditorView } from '@codemirror/view';
import type { Page } from '../page';

/** Any CodeMirror command is an action. The pane refuses its changes while the text is locked or read-only. */
export type Action = (view: EditorView, context: { page: Page; text?: string }) => unknown;
