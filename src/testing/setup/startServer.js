const { startDevServer } = require('../devServer');
const { START_TIME, TestApi } = require('../TestApi');

// All workers share one moderator session, because sign-in codes are rate-limited per address.
module.exports = async function startServer() {
  globalThis.devServer = await startDevServer({ hasDemoData: false });
  process.env.TEST_API = JSON.stringify(
    await TestApi.connect(globalThis.devServer.url, START_TIME),
  );
};
