import type { KeyObject, X509Certificate } from 'node:crypto';
import type { URLSearchParams } from 'node:url';
import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { LRUCache } from 'lru-cache';
import fetch from 'node-fetch';

export interface AppStoreConfig {
  productionUrl: string;
  sandboxUrl: string;
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  signingKey: string;
  rootCertificate: Buffer;
}

/** The library skips signature verification in its other environments. */
export type SignedEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

/** Adds a timeout and a configurable base URL, which version 3.1.0 of the library lacks. */
export class AppStoreApiClient extends AppStoreServerAPIClient {
  private readonly baseUrl: string;

  constructor(
    config: AppStoreConfig,
    environment: SignedEnvironment,
    private readonly timeoutMs: number,
  ) {
    super(config.signingKey, config.keyId, config.issuerId, config.bundleId, environment);
    this.baseUrl = environment === Environment.SANDBOX ? config.sandboxUrl : config.productionUrl;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ) {
    const url = `${this.baseUrl}${path}?${query}`;
    return fetch(url, { method, body, headers, timeout: this.timeoutMs });
  }
}

/**
 * Verifies a transaction as of its signedDate, without OCSP: a device can hold a transaction for
 * longer than its certificate is valid, and the App Store Server API decides what is granted.
 */
export class TransactionVerifier extends SignedDataVerifier {
  /** The library caches verified chains only when OCSP is enabled. */
  private readonly publicKeyByChain = new LRUCache<string, KeyObject>({ max: 1000 });

  constructor(config: AppStoreConfig, environment: SignedEnvironment) {
    const enableOnlineChecks = false;
    super([config.rootCertificate], enableOnlineChecks, environment, config.bundleId, config.appId);
  }

  protected override async verifyCertificateChain(
    roots: X509Certificate[],
    leaf: X509Certificate,
    intermediate: X509Certificate,
    signedDate: Date,
  ): Promise<KeyObject> {
    const key = `${leaf.fingerprint256} ${intermediate.fingerprint256} ${signedDate.toDateString()}`;
    const publicKey =
      this.publicKeyByChain.get(key) ??
      (await super.verifyCertificateChain(roots, leaf, intermediate, signedDate));
    this.publicKeyByChain.set(key, publicKey);
    return publicKey;
  }
}
