import type { FormatterId } from '@tabbed/core';

export interface Indentation {
  indentSize: number;
  useTabs: boolean;
}

export interface FormatOptions extends Indentation {
  formatter: FormatterId;
}

export interface FormatRequest extends FormatOptions {
  text: string;
}

/** Returns the whole formatted text, or throws an error that the user can read. */
export type Formatter = (text: string, options: FormatOptions) => string | Promise<string>;

/** A replacement, in the positions of the text before formatting. */
export interface Edit {
  from: number;
  to: number;
  insert: string;
}
