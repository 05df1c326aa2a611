/** What the phone's selection menu and the desktop's context menu offer. */
export const editorMenu = ['cut', 'copy', 'paste', 'selectAll', 'toggleComment', 'format', 'lineTools'];
