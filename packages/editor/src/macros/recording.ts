import type { Text } from '@codemirror/state';
import type { MacroStep } from '@tabbed/core';

interface Entry {
  step: MacroStep;
  /** The text that the step was taken in. */
  before: Text;
}

const wholeLineCommands = ['duplicateLine', 'deleteLine'];

/** The steps of a macro so far. Undo takes steps back instead of becoming one. */
export class Recording {
  /** What was last copied or cut. Pasting it pastes whatever each playback copies. */
  copied: string | null = null;
  private entries: Entry[] = [];
  /** What each undo took back, and the text that redo would return to. */
  private undone: { entries: Entry[]; text: Text }[] = [];

  constructor(private readonly fromEmptyLine: boolean) {}

  /** Gives a function that withdraws the step. */
  add(step: MacroStep, before: Text): () => void {
    const entry = { step, before };
    this.entries.push(entry);
    return () => void (this.entries = this.entries.filter((other) => other !== entry));
  }

  undo(before: Text, after: Text): void {
    let first = this.entries.length - 1;
    while (first > 0 && !this.entries[first]!.before.eq(after)) first--;
    this.undone.push({ entries: this.entries.splice(Math.max(0, first)), text: before });
  }

  redo(after: Text): void {
    const last = this.undone.pop();
    if (last?.text.eq(after)) this.entries.push(...last.entries);
  }

  /** A macro that writes a line from nothing and then uses it whole needs an empty line each time. */
  finish(): MacroStep[] {
    const steps = this.entries.map(({ step }) => step);
    const needsEmptyLine =
      this.fromEmptyLine &&
      steps[0]?.args.text !== undefined &&
      steps.some(({ command }) => wholeLineCommands.includes(command));
    return needsEmptyLine ? [{ command: 'goToEmptyLine', args: {} }, ...steps] : steps;
  }
}
