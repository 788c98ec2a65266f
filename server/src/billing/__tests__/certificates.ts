import 'reflect-metadata';
import { hash } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { SignJWT } from 'jose';

const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

export const inDays = (days: number) =>
  Math.round(Date.now() + days * 24 * 60 * 60_000);

export const newKeys = () =>
  crypto.subtle.generateKey(ECDSA, true, ['sign', 'verify']);

async function issue(
  name,
  issuer,
  { ca, marker, from = -900, until = 900, signingKey }
) {
  const keys = await newKeys();
  const extensions = [new BasicConstraintsExtension(ca)];
  if (marker) extensions.push(new Extension(marker, false, ASN1_NULL));
  const { rawData } = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date(inDays(from)),
    notAfter: new Date(inDays(until)),
    publicKey: keys.publicKey,
    signingKey: signingKey ?? (issuer ?? keys).privateKey,
    signingAlgorithm: ECDSA,
    extensions,
  });
  return { name, privateKey: keys.privateKey, der: Buffer.from(rawData) };
}

export async function createRoot() {
  const root = await issue('Root', undefined, { ca: true });
  return { ...root, fingerprint: hash('sha256', root.der) };
}

/** Signs as the App Store does, with a chain from `root`, but for the given faults. */
export async function createSigner(root, faults = {}) {
  const authority = await issue('Authority', root, {
    ca: true,
    marker: '1.2.840.113635.100.6.2.1',
    ...faults.authority,
  });
  const signer = await issue('Signer', authority, {
    ca: false,
    marker: '1.2.840.113635.100.6.11.1',
    ...faults.signer,
  });
  const x5c = [signer, authority, root]
    .slice(0, faults.certificates)
    .map(({ der }) => der.toString('base64'));
  return (payload) =>
    new SignJWT(payload)
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(faults.key ?? signer.privateKey);
}
