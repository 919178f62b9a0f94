import type { Detection } from '../../types/threats';

type SiteDanger = 'phishing' | 'malware' | 'spyware' | 'monitoring' | 'reported';

/** Selects the texts under `webShield.dangers`. */
export function getSiteDanger({
  category,
  matchedBy,
}: Pick<Detection, 'category' | 'matchedBy'>): SiteDanger {
  if (matchedBy === 'reputation') return 'reported';
  switch (category) {
    case 'phishing':
    case 'malware':
    case 'spyware':
      return category;
    case 'stalkerware':
    case 'monitoring':
      return 'monitoring';
    default:
      return 'reported';
  }
}

/** Drops the scheme, and the slash of a site's front page. */
export function formatAddress(address: string): string {
  return address.replace(/^https?:\/\//, '').replace(/^([^/]+)\/$/, '$1');
}
