export type Bytes = Uint8Array<ArrayBuffer>;

export interface CryptoKey {
  readonly type: string;
}

export type KeyUsage = 'encrypt' | 'decrypt' | 'verify' | 'deriveBits';

export interface AesGcmParameters {
  name: 'AES-GCM';
  iv: Bytes;
  additionalData?: Bytes;
}

export type DerivationParameters =
  | { name: 'PBKDF2'; hash: 'SHA-256'; salt: Bytes; iterations: number }
  | { name: 'HKDF'; hash: 'SHA-256'; salt: Bytes; info: Bytes };

/** The part of the WebCrypto interface that the app uses. */
export interface WebCrypto {
  randomUUID(): string;
  getRandomValues(bytes: Bytes): Bytes;
  subtle: {
    digest(algorithm: 'SHA-256', data: Bytes): Promise<ArrayBuffer>;
    importKey(
      format: 'raw',
      keyData: Bytes,
      algorithm: { name: 'AES-GCM' | 'PBKDF2' | 'HKDF' | 'Ed25519' },
      extractable: boolean,
      usages: KeyUsage[],
    ): Promise<CryptoKey>;
    deriveBits(
      parameters: DerivationParameters,
      key: CryptoKey,
      bitCount: number,
    ): Promise<ArrayBuffer>;
    encrypt(parameters: AesGcmParameters, key: CryptoKey, data: Bytes): Promise<ArrayBuffer>;
    decrypt(parameters: AesGcmParameters, key: CryptoKey, data: Bytes): Promise<ArrayBuffer>;
    verify(
      algorithm: { name: 'Ed25519' },
      key: CryptoKey,
      signature: Bytes,
      data: Bytes,
    ): Promise<boolean>;
  };
}
