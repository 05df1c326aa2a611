/** A run of file bytes on its way between the app and the page: base64 on phones, a buffer on the web. */
export type Chunk = string | ArrayBuffer;
