import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { RequestListener, ServerOptions } from 'node:http';
import { createServer, type Server } from 'node:https';
import { createSecureContext } from 'node:tls';
import type { Config } from './config/config';
import { cannotRun, causedBy, Refusal } from './errors';
import { logFailure } from './log';

const CHECK_MS = 60_000;

type Paths = NonNullable<Config['tls']>;
interface Pair {
  cert: Buffer;
  key: Buffer;
}

const expiryOf = ({ cert }: Pair): Date => new Date(new X509Certificate(cert).validTo);

function readPair({ certPath, keyPath }: Paths): Pair {
  try {
    const pair = { cert: readFileSync(certPath), key: readFileSync(keyPath) };
    createSecureContext(pair);
    // A context accepts an empty file, and a key of another kind than the certificate's.
    if (!new X509Certificate(pair.cert).checkPrivateKey(createPrivateKey(pair.key)))
      throw new Refusal(503, 'key_does_not_match', 'The key belongs to another certificate.');
    return pair;
  } catch (error) {
    throw causedBy(error, cannotRun('TLS_CERT and TLS_KEY must be a certificate and its key, as PEM files.'));
  }
}

/** The certificate in use. It follows its files for as long as they hold a usable one. */
export class Certificate {
  private pair: Pair;
  private listener?: Server;
  private onExpiry?: (expiry: Date) => void;

  constructor(
    private readonly paths: Paths,
    private readonly config: Config,
  ) {
    this.pair = readPair(paths);
  }

  createServer(options: ServerOptions, handler: RequestListener): Server {
    return (this.listener = createServer({ ...options, ...this.pair }, handler));
  }

  /** Tells the expiry now and after each renewal. Returns a function that stops watching. */
  watch(onExpiry: (expiry: Date) => void): () => void {
    (this.onExpiry = onExpiry)(expiryOf(this.pair));
    const timer = setInterval(() => this.reload(), CHECK_MS);
    return () => clearInterval(timer);
  }

  reload(): void {
    try {
      const pair = readPair(this.paths);
      if (pair.cert.equals(this.pair.cert)) return;
      const expiry = expiryOf(pair);
      if (expiry < this.config.clock() && expiry < expiryOf(this.pair))
        throw new Refusal(503, 'certificate_expired', 'The new certificate has expired.');
      this.listener?.setSecureContext(pair);
      this.pair = pair;
      this.onExpiry?.(expiry);
      this.config.log(`Serving a new certificate, valid until ${expiry.toISOString()}`);
    } catch (error) {
      logFailure(this.config, 'TLS_CERT and TLS_KEY are unusable, so the old certificate stays', error);
    }
  }
}
