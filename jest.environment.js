const { TestEnvironment } = require('jest-environment-node');

/**
 * ONNX Runtime's addon creates its outputs outside Jest's sandbox, and then checks them
 * with `instanceof` inside it. Both therefore need the same `Float32Array`.
 */
module.exports = class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.Float32Array = Float32Array;
  }
};
