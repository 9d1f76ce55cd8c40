declare module 'polywasm' {
  export const WebAssembly: unknown;
}
