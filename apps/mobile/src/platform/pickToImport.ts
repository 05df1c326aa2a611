import type { Chunk } from '@tabbed/core';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Picks a file to read once, with no lasting grant. Null if the user cancels. */
export async function pickToImport(): Promise<{ size: number; read(): Promise<Chunk> } | null> {
  const uri = (await getDocumentAsync()).assets?.[0]?.uri;
  if (!uri) return null;
  const file = new File(uri);
  return { size: file.size, read: () => file.base64() };
}
