import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const sha256 = (bytes: Buffer | string) => createHash('sha256').update(bytes).digest();
const encode = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');
const cbor = (entries: [any, any][]) => isoCBOR.encode(new Map(entries));

const flags = { present: 0x01, verified: 0x04, withCredential: 0x40 };

/** A passkey in software, for the origins of phone apps, which no browser can claim. */
export class Authenticator {
  private readonly keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly credentialId = randomBytes(16);
  verifiesUser = true;

  constructor(public origin: string) {}

  private data(rpId: string, extraFlags = 0) {
    const set = flags.present | (this.verifiesUser ? flags.verified : 0) | extraFlags;
    // The counter stays at zero, as it does for passkeys that are synced between devices.
    return Buffer.concat([sha256(rpId), Buffer.from([set]), Buffer.alloc(4)]);
  }

  private answer(type: string, challenge: string, rest: (clientData: Buffer) => object) {
    const clientData = Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
    const id = encode(this.credentialId);
    const response = { clientDataJSON: encode(clientData), ...rest(clientData) };
    return { id, rawId: id, type: 'public-key', response };
  }

  create({ challenge, rp }: { challenge: string; rp: { id: string } }) {
    const { x, y } = this.keys.publicKey.export({ format: 'jwk' });
    const coseKey = cbor([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x!, 'base64url')],
      [-3, Buffer.from(y!, 'base64url')],
    ]);
    const authData = Buffer.concat([
      this.data(rp.id, flags.withCredential),
      Buffer.alloc(16),
      Buffer.from([0, this.credentialId.length]),
      this.credentialId,
      coseKey,
    ]);
    const attestation = cbor([
      ['fmt', 'none'],
      ['attStmt', new Map()],
      ['authData', authData],
    ]);
    return this.answer('webauthn.create', challenge, () => ({
      attestationObject: encode(attestation),
    }));
  }

  get({ challenge, rpId }: { challenge: string; rpId: string }) {
    const data = this.data(rpId);
    return this.answer('webauthn.get', challenge, (clientData) => ({
      authenticatorData: encode(data),
      signature: encode(
        sign('sha256', Buffer.concat([data, sha256(clientData)]), this.keys.privateKey),
      ),
    }));
  }
}
