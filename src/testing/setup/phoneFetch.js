// On a phone, `fetch` is expo/fetch over a native module, which jest-expo leaves empty. This file
// implements that module with node:http, so tests run the phone's JavaScript against real servers.
const { Buffer } = require('node:buffer');
const { once } = require('node:events');
const http = require('node:http');
const { buffer: readStream } = require('node:stream/consumers');

class NativeResponse extends globalThis.expo.SharedObject {
  get _rawHeaders() {
    return Object.entries(this.result.headers);
  }
  get status() {
    return this.result.status;
  }
  get statusText() {
    return this.result.statusText;
  }
  get url() {
    return this.result.url;
  }
  get redirected() {
    return false;
  }
  async text() {
    return this.result.body.toString();
  }
  async arrayBuffer() {
    return Uint8Array.from(this.result.body).buffer;
  }
  async startStreaming() {
    return Uint8Array.from(this.result.body);
  }
  cancelStreaming() {}
}

class NativeRequest {
  constructor(response) {
    this.response = response;
  }

  async start(url, init, body) {
    const headers = Object.fromEntries(init.headers);
    this.clientRequest = http.request(url, { method: init.method, headers, agent: false });
    this.clientRequest.end(body ? Buffer.from(body) : undefined);
    try {
      const [message] = await once(this.clientRequest, 'response');
      this.response.result = {
        url,
        status: message.statusCode,
        statusText: message.statusMessage,
        headers: message.headers,
        body: await readStream(message),
      };
      return this.response;
    } catch (error) {
      // Node's own errors come from outside Jest's sandbox and fail `instanceof Error`.
      throw new Error(error.message);
    }
  }

  cancel() {
    this.clientRequest?.destroy();
  }
}

Object.assign(globalThis.expo.modules.ExpoFetchModule, { NativeRequest, NativeResponse });

// React Native's implementations replace Node's, as they do at start-up on a phone.
const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
const { Headers, Request } = require('whatwg-fetch');
const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
const FormData = installFormDataPatch(require('react-native/Libraries/Network/FormData').default);

Object.assign(globalThis, { AbortController, AbortSignal, FormData, Headers, Request });
