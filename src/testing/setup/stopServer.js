module.exports = function stopServer() {
  return globalThis.devServer.stop();
};
