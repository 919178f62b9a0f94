import type { TFunction } from 'i18next';
import type { LocalNotification } from '../../types/notifications';
import { SURVEILLANCE_CATEGORIES, type Threat } from '../../types/threats';

function describeThreats(threats: Threat[], t: TFunction) {
  const namedThreat = threats.find(threat => !SURVEILLANCE_CATEGORIES.includes(threat.category));
  if (!namedThreat) {
    return {
      title: t('realtime.notification.neutralTitle'),
      body: t('realtime.notification.neutralBody'),
    };
  }
  const { label: name, detectionName } = namedThreat;
  const otherCount = threats.length - 1;
  return {
    title: t('threats.found', { count: threats.length }),
    body:
      otherCount === 0
        ? t('realtime.notification.oneThreat', { name, detectionName })
        : t('realtime.notification.manyThreats', { name, otherCount }),
  };
}

/** `threats` are open, most severe first. */
export function buildThreatNotification(
  id: string,
  threats: Threat[],
  t: TFunction,
): LocalNotification {
  const [firstThreat] = threats;
  return {
    id,
    kind: 'threats',
    ...describeThreats(threats, t),
    target:
      firstThreat && threats.length === 1
        ? { screen: 'threat', threatId: firstThreat.id }
        : { screen: 'threats' },
  };
}
