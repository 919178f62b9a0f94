/**
 * Services whose subdomains or paths belong to unrelated customers, and which the Public Suffix
 * List lacks. The builder treats them as public suffixes.
 */
const SHARED_HOSTS = new Set([
  // Site builders and app hosting
  '000webhostapp.com',
  'edgeone.app',
  'glitch.me',
  'godaddysites.com',
  'jimdofree.com',
  'myportfolio.com',
  'mystrikingly.com',
  'teachable.com',
  'weebly.com',
  // Default domains of web hosts
  'beget.tech',
  'mybluehost.me',
  'nxcli.io',
  'preview-domain.com',
  'rf.gd',
  'tmweb.ru',
  'tw1.ru',
  'xsph.ru',
  // File storage and IPFS gateways
  'cloudflare-ipfs.com',
  'dweb.link',
  'filesusr.com',
  'firebasestorage.googleapis.com',
  'infura-ipfs.io',
  'ipfs.io',
  'storage.googleapis.com',
  'usrfiles.com',
]);

export const isSharedHost = (host: string) => SHARED_HOSTS.has(host);
