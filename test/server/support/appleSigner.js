import {createHash, generateKeyPairSync, sign} from 'node:crypto';
import {AsnConvert, OctetString} from '@peculiar/asn1-schema';
import * as asn1 from '@peculiar/asn1-x509';
import {CompactSign} from 'jose';
import {APPLICATION_ID} from '../../../protocol/products.js';

const COMMON_NAME_OID = '2.5.4.3';
const ECDSA_WITH_SHA256 = new asn1.AlgorithmIdentifier({
  algorithm: '1.2.840.10045.4.3.2',
});
const ASN1_NULL = Uint8Array.of(5, 0);
const ORIGINAL_PURCHASE_DATE = Date.UTC(2026, 0, 20, 9);

function createName(commonName) {
  const attribute = new asn1.AttributeTypeAndValue({
    type: COMMON_NAME_OID,
    value: new asn1.AttributeValue({utf8String: commonName}),
  });
  return new asn1.Name([new asn1.RelativeDistinguishedName([attribute])]);
}

function createExtension(extnID, der) {
  return new asn1.Extension({extnID, extnValue: new OctetString(der)});
}

function createCertificate({
  name,
  issuer,
  isCa,
  oid,
  namedCurve = 'P-256',
  notAfter = new Date('2030-01-01'),
  isSelfSigned = !issuer,
}) {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {namedCurve});
  const tbsCertificate = new asn1.TBSCertificate({
    version: asn1.Version.v3,
    serialNumber: Uint8Array.of(1).buffer,
    signature: ECDSA_WITH_SHA256,
    issuer: createName(issuer?.name ?? name),
    subject: createName(name),
    validity: new asn1.Validity({notBefore: new Date('2025-01-01'), notAfter}),
    subjectPublicKeyInfo: AsnConvert.parse(
      publicKey.export({type: 'spki', format: 'der'}),
      asn1.SubjectPublicKeyInfo,
    ),
    extensions: new asn1.Extensions([
      createExtension(
        asn1.id_ce_basicConstraints,
        AsnConvert.serialize(new asn1.BasicConstraints({cA: isCa})),
      ),
      ...(oid ? [createExtension(oid, ASN1_NULL)] : []),
    ]),
  });
  const signature = sign(
    'sha256',
    Buffer.from(AsnConvert.serialize(tbsCertificate)),
    isSelfSigned ? privateKey : issuer.privateKey,
  );
  const certificate = new asn1.Certificate({
    tbsCertificate,
    signatureAlgorithm: ECDSA_WITH_SHA256,
    signatureValue: Uint8Array.from(signature).buffer,
  });
  return {
    name,
    privateKey,
    der: Buffer.from(AsnConvert.serialize(certificate)),
  };
}

/** Builds a certificate chain in the App Store's shape, and signs transactions with it. */
export function createAppleSigner(overrides = {}) {
  const root = createCertificate({name: 'Test Root', isCa: true});
  const intermediate = createCertificate({
    name: 'Test Intermediate',
    issuer: root,
    isCa: true,
    oid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = createCertificate({
    name: 'Test Leaf',
    issuer: intermediate,
    isCa: false,
    oid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({der}) => der.toString('base64'));

  function signTransaction(properties, header) {
    const payload = {
      transactionId: '2000000002',
      originalTransactionId: '2000000001',
      bundleId: APPLICATION_ID,
      productId: 'deskspeak.proai.month',
      originalPurchaseDate: ORIGINAL_PURCHASE_DATE,
      signedDate: Date.UTC(2026, 2, 1),
      environment: 'Production',
      type: 'Auto-Renewable Subscription',
      ...properties,
    };
    return new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({alg: 'ES256', x5c, ...header})
      .sign(leaf.privateKey);
  }

  const rootFingerprint = createHash('sha256')
    .update(root.der)
    .digest('hex')
    .toUpperCase();
  return {x5c, rootFingerprint, signTransaction};
}
