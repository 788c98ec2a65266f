// The X.509 library needs this loaded first.
import 'reflect-metadata';
import { hash } from 'node:crypto';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import {
  compactVerify,
  decodeJwt,
  decodeProtectedHeader,
  importX509,
} from 'jose';
import * as z from 'zod';

// Apple's root vouches for developers' certificates too. These mark the App Store's own.
const AUTHORITY_MARKER = '1.2.840.113635.100.6.2.1';
const SIGNER_MARKER = '1.2.840.113635.100.6.11.1';

const certificate = z.base64().transform((der) => new X509Certificate(der));
const chainSchema = z.tuple([certificate, certificate, certificate]);
const datedSchema = z.looseObject({ signedDate: z.number() });

/** What the App Store signed, or null if it did not. Nobody is asked, so this cannot fail. */
export async function readSigned(
  signed: string,
  rootFingerprint: string
): Promise<object | null> {
  try {
    const chain = chainSchema.parse(decodeProtectedHeader(signed).x5c);
    const payload = datedSchema.parse(decodeJwt(signed));
    // A yearly receipt outlives the certificate that signed it.
    const date = new Date(payload.signedDate);
    if (!(await isAppStoreChain(chain, rootFingerprint, date))) return null;

    const key = await importX509(chain[0].toString('pem'), 'ES256');
    await compactVerify(signed, key, { algorithms: ['ES256'] });
    return payload;
  } catch {
    // It is malformed, or its signature is wrong.
    return null;
  }
}

async function isAppStoreChain(
  chain: z.output<typeof chainSchema>,
  rootFingerprint: string,
  date: Date
): Promise<boolean> {
  const [signer, authority, root] = chain;
  return (
    hash('sha256', Buffer.from(root.rawData)) === rootFingerprint &&
    chain.every(
      ({ notBefore, notAfter }) => notBefore <= date && date <= notAfter
    ) &&
    authority.getExtension(BasicConstraintsExtension)?.ca === true &&
    authority.getExtension(AUTHORITY_MARKER) !== null &&
    signer.getExtension(SIGNER_MARKER) !== null &&
    (await wasIssuedBy(authority, root)) &&
    (await wasIssuedBy(signer, authority))
  );
}

function wasIssuedBy(
  subject: X509Certificate,
  { publicKey }: X509Certificate
): Promise<boolean> {
  return subject.verify({ publicKey, signatureOnly: true });
}
