const http = require('node:http');

/** The phone's XMLHttpRequest, on Node's HTTP client. Each request passes through `device.network`, which may fail it. */
module.exports = class XMLHttpRequest {
  static LOADING = 3;
  static DONE = 4;
  headers = {};
  status = 0;
  onloadend = null;

  open(method, url) {
    Object.assign(this, { method, url, path: url.replace(process.env.SERVER_URL, '') });
  }

  setRequestHeader = (name, value) => (this.headers[name] = value);
  getAllResponseHeaders = () => `content-type: ${this.contentType}`;

  abort() {
    this.onerror = null;
    this.request?.destroy();
  }

  fail = () => this.onerror?.();

  send(body) {
    const { device } = globalThis;
    if (!this.path.startsWith('/')) throw new Error(`Not the server: ${this.url}`);
    device.requests.push(this);
    const file = body?.getParts && device.files.get(body.getParts()[0].uri);
    if (file) this.headers['Content-Type'] = 'multipart/form-data; boundary=part';
    const parts = file
      ? ['--part\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n', file, '\r\n--part--\r\n']
      : [body ?? ''];
    device.network(this, () => {
      this.request = http.request(this.url, { method: this.method, headers: this.headers, agent: false }, (response) =>
        this.receive(response),
      );
      this.request.on('error', this.fail).end(Buffer.concat(parts.map((part) => Buffer.from(part))));
    });
  }

  receive(response) {
    const chunks = [];
    const advance = (readyState) => {
      const bytes = Buffer.concat(chunks);
      Object.assign(this, {
        readyState,
        status: response.statusCode,
        contentType: response.headers['content-type'],
        responseText: bytes.toString(),
        response: new Uint8Array(bytes).buffer,
      });
      this.onreadystatechange?.();
    };
    response.on('data', (chunk) => advance(chunks.push(chunk) && XMLHttpRequest.LOADING));
    response.on('end', () => {
      advance(XMLHttpRequest.DONE);
      this.onloadend?.();
    });
  }
};
