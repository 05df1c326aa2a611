export * from './chunk';
export * from './editorColors';
export * from './languages';
