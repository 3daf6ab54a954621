// Inside the sandbox, since CanvasKit takes only the arrays of the realm that it was loaded in.
module.exports = async () => {
  globalThis.CanvasKit = await require('canvaskit-wasm/bin/full/canvaskit')({});
};
