import {X509Certificate} from 'node:crypto';
import {AsnConvert} from '@peculiar/asn1-schema';
import {Certificate} from '@peculiar/asn1-x509';
import {compactVerify, decodeJwt, decodeProtectedHeader} from 'jose';
import {CoachError} from '../CoachError.js';
import {createInvalidPurchaseError} from './purchaseErrors.js';

const CHAIN_LENGTH = 3;
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const DEVELOPER_RELATIONS_CA_OID = '1.2.840.113635.100.6.2.1';

function assertProof(condition, reason) {
  if (!condition) {
    throw createInvalidPurchaseError(reason);
  }
}

function isSignedBy(certificate, issuer) {
  return (
    certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey)
  );
}

function hasExtension(certificate, oid) {
  const {extensions = []} = AsnConvert.parse(
    certificate.raw,
    Certificate,
  ).tbsCertificate;
  return extensions.some(extension => extension.extnID === oid);
}

function isValidAt(certificate, time) {
  return (
    Date.parse(certificate.validFrom) <= time &&
    time <= Date.parse(certificate.validTo)
  );
}

function verifyChain(x5c, {rootFingerprint, signedDate}) {
  assertProof(
    x5c?.length === CHAIN_LENGTH,
    `x5c must hold ${CHAIN_LENGTH} certificates`,
  );
  const chain = x5c.map(der => new X509Certificate(Buffer.from(der, 'base64')));
  const [leaf, intermediate, root] = chain;

  assertProof(
    root.fingerprint256.replaceAll(':', '') === rootFingerprint,
    'the root certificate is not the pinned root',
  );
  assertProof(intermediate.ca, 'the intermediate certificate is not a CA');
  assertProof(
    isSignedBy(intermediate, root) && isSignedBy(leaf, intermediate),
    'a certificate is not signed by its issuer',
  );
  assertProof(
    hasExtension(leaf, RECEIPT_SIGNING_OID) &&
      hasExtension(intermediate, DEVELOPER_RELATIONS_CA_OID),
    'a certificate lacks its App Store extension',
  );
  assertProof(
    chain.every(certificate => isValidAt(certificate, signedDate)),
    'a certificate is not valid at signedDate',
  );
  return leaf;
}

/** Returns the payload of a JWS that the App Store signed. Works offline. */
export async function verifyAppleJws(jws, rootFingerprint) {
  try {
    const payload = decodeJwt(jws);
    const leaf = verifyChain(decodeProtectedHeader(jws).x5c, {
      rootFingerprint,
      signedDate: payload.signedDate,
    });
    await compactVerify(jws, leaf.publicKey, {algorithms: ['ES256']});
    return payload;
  } catch (error) {
    throw error instanceof CoachError
      ? error
      : createInvalidPurchaseError('the token is not a valid ES256 JWS');
  }
}
