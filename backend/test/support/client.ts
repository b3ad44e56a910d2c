import { toldSchema } from '@corporate-car/domain/told';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';
import { GREAT_JUMP_MS } from '../../src/clock';
import { ROUTES } from '../../src/routes';

export const PASSWORD = 'a long password';

export const photo = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();

const declared = ROUTES.map(({ endpoint }) => ({
  endpoint,
  pattern: new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`),
}));

function encode(body) {
  if (body === undefined || body instanceof FormData) return { body };
  const csv = typeof body === 'string' || Buffer.isBuffer(body);
  return { body: csv ? body : JSON.stringify(body), type: csv ? 'text/csv' : 'application/json' };
}

/** Speaks to the public API as one member, and holds every answer against the endpoint's declaration. */
export class Client {
  constructor(
    public server,
    public session?,
  ) {}

  get id() {
    return this.session.user.id;
  }

  get email() {
    return this.session.user.email;
  }

  fetch(method, path, payload?, headers = {}, signal?) {
    const { body, type } = encode(payload);
    const auth = this.session && { Authorization: `Bearer ${this.session.accessToken}` };
    return fetch(this.server.url + path, {
      method,
      body,
      signal,
      headers: { ...auth, ...(type && { 'Content-Type': type }), ...headers },
    });
  }

  /** Signs in again when the test's clock has outrun the token, or has been put far back. */
  async keepSignedIn() {
    const { exp, iat } = JSON.parse(Buffer.from(this.session.accessToken.split('.')[1], 'base64url').toString());
    const now = (this.server.now ?? new Date()).getTime();
    if (now < exp * 1000 && now >= iat * 1000 - GREAT_JUMP_MS) return;
    const answer = await new Client(this.server).send('POST', '/auth/login', { email: this.email, password: PASSWORD });
    if (answer.status === 200) this.session = answer.body;
  }

  async send(method, path, payload?, headers?) {
    if (this.session) await this.keepSignedIn();
    const response = await this.fetch(method, path, payload, headers);
    const json = response.headers.get('Content-Type')?.includes('json');
    const body: any = json ? await response.json() : Buffer.from(await response.arrayBuffer());
    const { response: record, tells } =
      declared.find(({ endpoint, pattern }) => endpoint.method === method && pattern.test(path))?.endpoint ?? {};
    const schema = tells ? record.extend({ told: toldSchema }) : record;
    if (response.ok && schema) expect(body).toEqual(schema.parse(body));
    return { status: response.status, body, headers: response.headers };
  }

  async ok(method, path, payload?) {
    const { status, body } = await this.send(method, path, payload);
    if (status >= 300) throw Object.assign(new Error(), body, { status, message: `${status} ${body.message}` });
    return body;
  }

  get = (path) => this.ok('GET', path);
  post = (path, body?) => this.ok('POST', path, body);
  patch = (path, body) => this.ok('PATCH', path, body);
  delete = (path) => this.ok('DELETE', path);
  status = async (method, path, body?) => (await this.send(method, path, body)).status;

  async list(path, limit = 200) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await this.get(`${path}${path.includes('?') ? '&' : '?'}limit=${limit}&cursor=${cursor}`);
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  notices = (category = '') => this.list(`/notifications?category=${category}`);
  titles = async (category?) => (await this.notices(category)).map((notice) => notice.title).reverse();

  async upload(bytes?) {
    const form = new FormData();
    form.append('file', new Blob([bytes ?? (await photo().toBuffer())], { type: 'image/jpeg' }), 'photo.jpg');
    return (await this.post('/media', form)).path;
  }

  /** Opens an event stream, and collects what it sends until the test ends. */
  async listen(path = '/events', headers = {}) {
    await this.keepSignedIn();
    const abort = new AbortController();
    onTestFinished(() => abort.abort());
    const response = await this.fetch('GET', path, undefined, headers, abort.signal);
    const stream = {
      status: response.status,
      events: [],
      ended: false,
      close: () => abort.abort(),
      of: (name) => stream.events.filter(({ event }) => event === name).map(({ data }) => data),
    };
    const read = async () => {
      let rest = '';
      for await (const chunk of response.body.pipeThrough(new TextDecoderStream())) {
        const blocks = (rest + chunk).split('\n\n');
        rest = blocks.pop();
        stream.events.push(
          ...blocks.map((block) => ({
            event: /^event: (.*)/m.exec(block)[1],
            data: JSON.parse(/^data: (.*)/m.exec(block)[1]),
          })),
        );
      }
    };
    void read()
      .catch(() => {})
      .then(() => (stream.ended = true));
    return stream;
  }
}

/** Expects a call to be refused with this status and, if given, a message on this field. */
export async function refused(call, status, field?, message = /./) {
  await expect(call).rejects.toMatchObject({
    status,
    ...(field && { fields: { [field]: expect.stringMatching(message) } }),
  });
}
