const { startDevServer } = require('../devServer');
const { TestApi } = require('../TestApi');

// One moderator session serves every worker, because only an address's newest code works.
module.exports = async function startServer() {
  globalThis.devServer = await startDevServer({ hasDemoData: false });
  process.env.TEST_API = JSON.stringify(await TestApi.connect(globalThis.devServer.url));
};
