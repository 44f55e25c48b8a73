/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generated.ts',
  prettierConfigFile: './.prettierrc.json',
  exportName: 'generatedApi',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  // A POST only because the server records it.
  endpointOverrides: [{ pattern: 'viewAccount', type: 'query' }],
  tag: false,
  flattenArg: false,
  useUnknown: true,
  encodePathParams: true,
};
