/** What the page can do in its active pane. A command that runs an action has the action's id. */
export type ActionId =
  | 'undo'
  | 'redo'
  | 'insert'
  | 'deleteSelection'
  | 'selectAll'
  | 'tab'
  | 'indent'
  | 'outdent'
  | 'caretLeft'
  | 'caretRight'
  | 'caretUp'
  | 'caretDown'
  | 'toggleComment'
  | 'toggleFold'
  | 'foldAll'
  | 'unfoldAll';
