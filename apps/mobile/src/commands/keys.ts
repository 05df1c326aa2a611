import type { Workspace } from '../documents/workspace';
import { commands } from './table';
import type { Command } from './types';

/** The chords that run a command, the one to display first. */
export function keysOf(_workspace: Workspace, command: Command): readonly string[] {
  return command.keys ?? [];
}

/** Command ids by chord. */
export function keymap(workspace: Workspace): Record<string, string> {
  return Object.fromEntries(
    commands.flatMap((command) => keysOf(workspace, command).map((chord) => [chord, command.id])),
  );
}
