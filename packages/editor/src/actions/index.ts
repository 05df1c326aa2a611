import type { ActionId } from '@tabbed/core';
import { format } from '../formatting/action';
import { foldAll, toggleComment, toggleFold, unfoldAll } from '../languages';
import { suggest } from '../suggestions';
import { basicActions } from './basic';
import type { Action } from './types';

export const actions: Record<ActionId, Action> = {
  ...basicActions,
  format,
  suggest,
  toggleComment,
  toggleFold,
  foldAll,
  unfoldAll,
};

export const isAction = (id: string): id is ActionId => Object.hasOwn(actions, id);
