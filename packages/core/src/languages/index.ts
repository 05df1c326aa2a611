export * from './detect';
export * from './table';
export * from './types';
export * from './userGrammar';
