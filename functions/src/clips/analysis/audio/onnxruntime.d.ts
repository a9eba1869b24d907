// onnxruntime-node 1.17.0 ships no declarations. It re-exports this package.
declare module 'onnxruntime-node' {
  export * from 'onnxruntime-common';
}
