/** The build embeds WebAssembly modules as bytes. */
declare module '@wasm-fmt/gofmt/wasm' {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}
