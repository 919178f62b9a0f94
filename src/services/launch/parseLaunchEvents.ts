import { object, string } from 'yup';
import { OWN_PACKAGE_NAME } from '../../types/apps';
import type { LaunchRequest } from '../../types/launch';
import type { NotificationTarget } from '../../types/notifications';

const IDENTIFIER = string().matches(/^[\w.-]{1,255}$/);
const NOTIFICATION_DATA = object({
  screen: string().required(),
  threatId: IDENTIFIER,
  packageName: IDENTIFIER,
}).required();

// Captures the authority, which can follow a user id, as in content://10@media/.
const CONTENT_URI = /^content:\/\/(?:\d+@)?([\w.-]+)\//;

/** Returns null for data that this app cannot have posted. */
export function parseNotificationTarget(data: unknown): NotificationTarget | null {
  if (!NOTIFICATION_DATA.isValidSync(data, { strict: true })) return null;
  const { screen, threatId, packageName } = data;
  switch (screen) {
    case 'threat':
      return threatId ? { screen, threatId } : null;
    case 'appUsage':
      return packageName ? { screen, packageName } : null;
    case 'home':
    case 'threats':
    case 'wifi':
    case 'vpn':
    case 'cleaner':
      return { screen };
    default:
      return null;
  }
}

/** A `file:` URI, or one of our own providers, would let another app point at our private files. */
function isForeignContentUri(uri: string): boolean {
  const authority = CONTENT_URI.exec(uri)?.[1];
  return authority !== undefined && !authority.startsWith(OWN_PACKAGE_NAME);
}

/** Text that comes with files is their caption, and is not checked. */
export function parseSharedContent(uris: string[], text: string | null): LaunchRequest[] {
  if (uris.length === 0)
    return [text?.trim() ? { type: 'checkText', text } : { type: 'reportUnsupportedShare' }];

  const supportedUris = uris.filter(isForeignContentUri);
  const requests: LaunchRequest[] = [];
  if (supportedUris.length > 0)
    requests.push({ type: 'scanDocuments', uris: [...new Set(supportedUris)] });
  if (supportedUris.length < uris.length) requests.push({ type: 'reportUnsupportedShare' });
  return requests;
}
