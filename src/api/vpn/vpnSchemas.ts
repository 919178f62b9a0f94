import { array, object, string } from 'yup';
import { normalizeHost } from '../../services/urls/hosts';
import { AUTOMATIC_REGION } from '../../types/vpn';

const MAX_PORT = 65535;
const MAX_ADDRESS_COUNT = 4;

/** Accepts canonical dotted decimal only. Java would resolve any other text as a hostname. */
function isIpv4Address(text: string): boolean {
  return /^[\d.]+$/.test(text) && normalizeHost(text) === text;
}

function isIpv6Address(text: string): boolean {
  return /^[\da-f]*:[\da-f:]+$/i.test(text) && normalizeHost(text) !== null;
}

function isCidrAddress(text: string): boolean {
  const [, address = '', prefixLength] = /^(.+)\/([1-9]\d*)$/.exec(text) ?? [];
  return isIpv4Address(address)
    ? Number(prefixLength) <= 32
    : isIpv6Address(address) && Number(prefixLength) <= 128;
}

/** A hostname is refused, because the untrusted network's DNS server would resolve it. */
function isEndpoint(text: string): boolean {
  const [, ipv6Address = '', ipv4Address = '', port] =
    /^(?:\[(.+)\]|(.+)):([1-9]\d*)$/.exec(text) ?? [];
  return (isIpv6Address(ipv6Address) || isIpv4Address(ipv4Address)) && Number(port) <= MAX_PORT;
}

function defineText(description: string, isValid: (text: string) => boolean) {
  return string()
    .required()
    .test({ skipAbsent: true, message: `\${path} must be ${description}`, test: isValid });
}

const identifierSchema = string()
  .matches(/^[\w-]{1,128}$/)
  .required();

const regionIdSchema = identifierSchema.notOneOf([AUTOMATIC_REGION]);

const regionNameSchema = string().min(1).max(80);

/** 32 bytes in base64. */
export const wireGuardKeySchema = string()
  .matches(/^[A-Za-z\d+/]{42}[AEIMQUYcgkosw048]=$/)
  .required();

export const regionsReplySchema = object({
  regions: array(
    object({
      id: regionIdSchema,
      names: object({
        en: regionNameSchema.required(),
        es: regionNameSchema,
        de: regionNameSchema,
      }).required(),
    }).required(),
  )
    .max(50)
    .required(),
})
  .required()
  .strict();

export const leaseReplySchema = object({
  id: identifierSchema,
  region: regionIdSchema,
  serverPublicKey: wireGuardKeySchema,
  endpoint: defineText('an IP address and a port', isEndpoint),
  addresses: array(defineText('an address in CIDR notation', isCidrAddress))
    .min(1)
    .max(MAX_ADDRESS_COUNT)
    .required(),
  dnsServers: array(defineText('an IP address', text => isIpv4Address(text) || isIpv6Address(text)))
    .min(1)
    .max(MAX_ADDRESS_COUNT)
    .required(),
})
  .required()
  .strict();
