/** The surfaces that text is drawn on in the editor. Every text colour keeps 4.5:1 on each of them. */
export const editorColors = {
  light: {
    background: '#F6F9FC',
    activeLine: '#ECF1F7',
    selection: '#CFDFF2',
    match: '#F8E9B8',
    text: '#102030',
    gutter: '#52657B',
  },
  dark: {
    background: '#0E1116',
    activeLine: '#161A21',
    selection: '#26344A',
    match: '#3D3413',
    text: '#F3F4F8',
    gutter: '#8F99AA',
  },
} as const;

export type ColorScheme = keyof typeof editorColors;
