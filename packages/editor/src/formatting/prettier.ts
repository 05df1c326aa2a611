import type { Options, Plugin, Printer } from 'prettier';
import { format } from 'prettier/standalone';
import { errorOnLine } from './errors';
import type { Indentation } from './types';

interface ParseError extends Error {
  loc?: { start?: { line: number } };
}

/** Formats with Prettier, and gives a parse error its line. */
export async function prettify(
  text: string,
  { indentSize, useTabs }: Indentation,
  options: Options,
): Promise<string> {
  try {
    // Embedded formatting would rewrite the insides of template strings and code fences.
    return await format(text, {
      tabWidth: indentSize,
      useTabs,
      embeddedLanguageFormatting: 'off',
      ...options,
    });
  } catch (error) {
    const { loc, message } = error as ParseError;
    throw loc?.start ? errorOnLine(loc.start.line, message.replace(/ \(\d+:\d+\)/, '')) : error;
  }
}

/** A copy of `plugin` in which `override` replaces parts of one printer. */
export function withPrinter<Node>(
  plugin: object,
  name: string,
  override: (printer: Printer<Node>) => Partial<Printer<Node>>,
): Plugin {
  const { printers } = plugin as { printers: Record<string, Printer<Node>> };
  const printer = printers[name]!;
  return { ...plugin, printers: { ...printers, [name]: { ...printer, ...override(printer) } } };
}
