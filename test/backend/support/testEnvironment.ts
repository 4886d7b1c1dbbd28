import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTestDirectory } from '../../support/createTestDirectory';
import { createCertificateChain, generatePrivateKeyPem } from './createCertificateChain';

export const APP_IDENTIFIER = 'example.publisher.app';
export const trustedChain = createCertificateChain();

/** Returns the required environment variables, with generated credentials in a test directory. */
export function createTestEnvironment() {
  const directory = createTestDirectory();
  function writeSecret(fileName: string, content: string | Buffer): string {
    const path = join(directory, fileName);
    writeFileSync(path, content);
    return path;
  }
  const account = { client_email: 'play@publisher.example', private_key: generatePrivateKeyPem() };
  return {
    PORT: '0',
    APPLE_BUNDLE_ID: APP_IDENTIFIER,
    APPLE_APP_ID: '1234',
    APPLE_ISSUER_ID: 'test-issuer',
    APPLE_KEY_ID: 'test-key',
    APPLE_SIGNING_KEY_PATH: writeSecret('apple.p8', generatePrivateKeyPem()),
    APPLE_ROOT_CERTIFICATE_PATH: writeSecret('root.cer', trustedChain.rootCertificate),
    GOOGLE_PACKAGE_NAME: APP_IDENTIFIER,
    GOOGLE_SERVICE_ACCOUNT_PATH: writeSecret('google.json', JSON.stringify(account)),
    CONTACT_EMAIL: 'contact@publisher.example',
  };
}
