import type { i18n as I18n } from 'i18next';
import { OWN_PACKAGE_NAME } from '../../types/apps';
import type { ServiceAccess } from '../../types/privacy';
import { DAY_MS } from '../../utils/units';
import { getAppOrigin } from '../apps/getAppOrigin';
import { isPlatformUid } from '../apps/isPlatformUid';
import type { InspectedApp } from './createAppAccessReader';
import type { Capability } from './permissionGroups';
import type { Cause, FindCauses, RuleContext } from './ruleContext';

const MIN_UNUSED_DAYS = 30;
const SENSOR_GROUPS = ['location', 'microphone', 'camera'] as const;
const PRIVILEGED_GROUPS = [
  ...SENSOR_GROUPS,
  'accessibility',
  'deviceAdmin',
  'notificationAccess',
] as const;

type PrivilegedGroup = (typeof PRIVILEGED_GROUPS)[number];

/** Leaves out this app, and the parts of Android whose permissions the user cannot change. */
async function listReportableApps({ appAccessReader }: RuleContext): Promise<InspectedApp[]> {
  const isAndroidComponent = (app: InspectedApp) =>
    app.isSystem && (!app.hasLauncherIcon || isPlatformUid(app.uid));
  const apps = await appAccessReader.listInspectedApps();
  return apps.filter(app => app.packageName !== OWN_PACKAGE_NAME && !isAndroidComponent(app));
}

function hasGrant(app: InspectedApp, capabilityName: Capability['name']): boolean {
  return app.capabilities.some(({ name, grant }) => name === capabilityName && grant === 'granted');
}

function listGrantedGroups(app: InspectedApp, groupNames: readonly PrivilegedGroup[]) {
  return groupNames.filter(name =>
    app.capabilities.some(({ groupName, grant }) => groupName === name && grant === 'granted'),
  );
}

/** "location, microphone and camera". Hermes has no Intl.ListFormat. */
function describeGroups(groupNames: PrivilegedGroup[], i18n: I18n): string {
  const names = groupNames.map(name => i18n.t(`privacy.accessNames.${name}`));
  if (names.length === 1) return names.join('');
  return i18n.t('privacy.listEnd', {
    items: names.slice(0, -1).join(', '),
    lastItem: names.at(-1),
  });
}

/** The install time is part of the key, so a dismissal does not cover a reinstalled app. */
function createAppCause(app: InspectedApp, message: string): Cause {
  return { key: `${app.packageName}:${app.installedAtMs}`, app, message };
}

export const findHiddenApps: FindCauses = async context => {
  const { i18n } = context;
  return (await listReportableApps(context)).flatMap(app => {
    if (app.hasLauncherIcon || getAppOrigin(app) !== 'other') return [];
    const groupNames = listGrantedGroups(app, PRIVILEGED_GROUPS);
    if (groupNames.length === 0) return [];
    const access = describeGroups(groupNames, i18n);
    return createAppCause(app, i18n.t('privacy.rules.hiddenApp.message', { access }));
  });
};

export const findUnusedApps: FindCauses = async context => {
  const { appAccessReader, clock, i18n } = context;
  const history = await appAccessReader.readUsageHistory();
  if (history === null) return 'needsPermission';
  const nowMs = clock.getNow().getTime();

  return (await listReportableApps(context)).flatMap(app => {
    const lastUsedAtMs =
      history.lastUsedAtMsByPackage.get(app.packageName) ?? history.recordedSinceMs;
    const dayCount = Math.floor((nowMs - Math.max(lastUsedAtMs, app.installedAtMs)) / DAY_MS);
    const groupNames = listGrantedGroups(app, SENSOR_GROUPS);
    if (dayCount < MIN_UNUSED_DAYS || groupNames.length === 0) return [];
    const access = describeGroups(groupNames, i18n);
    return createAppCause(app, i18n.t('privacy.rules.unusedApp.message', { access, dayCount }));
  });
};

export const findBackgroundLocationApps: FindCauses = async context =>
  (await listReportableApps(context))
    .filter(app => hasGrant(app, 'backgroundLocation'))
    .map(app => createAppCause(app, context.i18n.t('privacy.rules.backgroundLocation.message')));

export function createServiceRule(service: ServiceAccess): FindCauses {
  return async context =>
    (await listReportableApps(context))
      .filter(app => !app.isSystem && hasGrant(app, service))
      .map(app => createAppCause(app, context.i18n.t(`privacy.rules.${service}.message`)));
}
