import { encodingName, type Chunk, type FileFormat, type ResultOf, type Unwritable } from '@tabbed/core';
import type { OpenDocument } from './openDocument';
import type { Staged } from './safeWriter';
import { askAboutUnwritable, askFormat } from './saveQuestions';
import type { Workspace } from './workspace';

class UnwritableText extends Error {
  constructor(readonly found: Unwritable) {
    super('The encoding lacks some of its characters.');
  }
}

async function* encode({ editor }: Workspace, key: string, format: FileFormat): AsyncIterable<Chunk> {
  for (let from: number | null = 0; from !== null;) {
    const result: ResultOf<'encode'> = await editor.call('encode', { key, from, format });
    if ('unwritable' in result) throw new UnwritableText(result.unwritable);
    yield result.chunk;
    from = result.next;
  }
}

/** Encodes the text under `key` into a private copy, in another encoding if the user must pick one. Null if they won't. */
export async function stageText(
  workspace: Workspace,
  document: OpenDocument,
  key: string,
  wanted: FileFormat,
): Promise<{ staged: Staged; format: FileFormat } | null> {
  for (let format: FileFormat | null = wanted; format;) {
    try {
      return { staged: await workspace.writer.stage(encode(workspace, key, format)), format };
    } catch (error) {
      if (!(error instanceof UnwritableText)) throw error;
      const another: boolean = await askAboutUnwritable(
        workspace,
        document,
        encodingName(format),
        error.found,
      );
      format = another ? await askFormat(workspace, document) : null;
    }
  }
  return null;
}
