import { generateKeyPairSync, type KeyObject, sign } from 'node:crypto';
import { KJUR } from 'jsrsasign';

// Apple's verifier requires these marker extensions. Their value is the ASN.1 NULL.
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const CA_CONSTRAINT = { extname: 'basicConstraints', cA: true };

export type CertificateChain = ReturnType<typeof createCertificateChain>;
type Identity = ReturnType<typeof createIdentity>;

/** Creates a root, an intermediate and a leaf certificate that are structured like Apple's. */
export function createCertificateChain() {
  const root = createIdentity('Test Root');
  const intermediate = createIdentity('Test Intermediate');
  const leaf = createIdentity('Test Leaf');
  const rootCertificate = issueCertificate(root, root, [CA_CONSTRAINT]);
  const x5c = [
    issueCertificate(leaf, intermediate, [LEAF_MARKER]),
    issueCertificate(intermediate, root, [CA_CONSTRAINT, INTERMEDIATE_MARKER]),
    rootCertificate,
  ].map(certificate => certificate.toString('base64'));
  const header = encodeJwsSegment({ alg: 'ES256', x5c });

  return {
    rootCertificate,
    signPayload(payload: object): string {
      const content = `${header}.${encodeJwsSegment(payload)}`;
      const signingKey = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' } as const;
      return `${content}.${sign('sha256', Buffer.from(content), signingKey).toString('base64url')}`;
    },
  };
}

export function encodeJwsSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function generatePrivateKeyPem(): string {
  return exportPem(createIdentity('Test Key').privateKey, 'pkcs8');
}

function createIdentity(name: string) {
  return { name, ...generateKeyPairSync('ec', { namedCurve: 'P-256' }) };
}

function exportPem(key: KeyObject, type: 'pkcs8' | 'spki'): string {
  return key.export({ type, format: 'pem' }).toString();
}

function issueCertificate(subject: Identity, issuer: Identity, extensions: { extname: string }[]) {
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer.name}` },
    subject: { str: `/CN=${subject.name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: exportPem(subject.publicKey, 'spki'),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: exportPem(issuer.privateKey, 'pkcs8'),
  });
  return Buffer.from(certificate.getEncodedHex(), 'hex');
}
