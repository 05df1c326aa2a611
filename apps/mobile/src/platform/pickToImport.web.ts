import type { Chunk } from '@tabbed/core';
import { getDocumentAsync } from 'expo-document-picker';

export async function pickToImport(): Promise<{ size: number; read(): Promise<Chunk> } | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  URL.revokeObjectURL(uri);
  return { size: file.size, read: () => file.arrayBuffer() };
}
