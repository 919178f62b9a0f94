import { DAY_MS } from '../../utils/units';
import type { FindCauses } from './ruleContext';

const MAX_PATCH_AGE_DAYS = 365;
/** From Android 17 QPR1, Settings.Global.ADB_ENABLED reads 0 for every third-party app. */
const FIRST_API_LEVEL_HIDING_USB_DEBUGGING = 37;

/** Returns the common name in an RFC 2253 name, or else the organization, or else the whole name. */
function getCertificateName(subjectName: string): string {
  const findAttribute = (type: string) =>
    new RegExp(`(?:^|,)${type}=((?:\\\\.|[^,])+)`).exec(subjectName)?.[1];
  return (findAttribute('CN') ?? findAttribute('O') ?? subjectName).replace(/\\(.)/g, '$1');
}

export const findMissingScreenLock: FindCauses = async ({ privacyGateway, i18n }) =>
  (await privacyGateway.isScreenLockSet())
    ? []
    : [{ key: 'device', message: i18n.t('privacy.rules.noScreenLock.message') }];

export const findUsbDebugging: FindCauses = async ({ privacyGateway, i18n }) => {
  if (await privacyGateway.isUsbDebuggingOn())
    return [{ key: 'device', message: i18n.t('privacy.rules.usbDebugging.message') }];
  const apiLevel = await privacyGateway.getApiLevel();
  return apiLevel >= FIRST_API_LEVEL_HIDING_USB_DEBUGGING ? 'unavailable' : [];
};

export const findOldSecurityPatch: FindCauses = async ({
  privacyGateway,
  clock,
  formatters,
  i18n,
}) => {
  const patchDate = await privacyGateway.getSecurityPatchDate();
  const patchedAtMs = Date.parse(`${patchDate}T00:00:00Z`);
  if (Number.isNaN(patchedAtMs)) return 'unavailable';
  const ageDays = Math.floor((clock.getNow().getTime() - patchedAtMs) / DAY_MS);
  if (ageDays <= MAX_PATCH_AGE_DAYS) return [];
  const month = formatters.formatWallClock(patchedAtMs, {
    month: 'long',
    year: 'numeric',
  });
  return [{ key: patchDate, message: i18n.t('privacy.rules.oldSecurityPatch.message', { month }) }];
};

export const findUserCertificates: FindCauses = async ({ privacyGateway, i18n }) =>
  (await privacyGateway.listUserCertificates()).map(({ alias, subjectName }) => ({
    key: alias,
    message: i18n.t('privacy.rules.userCertificate.message', {
      name: getCertificateName(subjectName),
    }),
  }));
