import type { ActionId } from '@tabbed/core';
import { foldAll, toggleComment, toggleFold, unfoldAll } from '../languages';
import { basicActions } from './basic';
import type { Action } from './types';

export const actions: Record<ActionId, Action> = {
  ...basicActions,
  toggleComment,
  toggleFold,
  foldAll,
  unfoldAll,
};

export const isAction = (id: string): id is ActionId => Object.hasOwn(actions, id);
