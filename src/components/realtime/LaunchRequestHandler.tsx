import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useScanLauncher } from '../../hooks/useScanLauncher';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import type { LaunchRequest } from '../../types/launch';
import type { NotificationTarget } from '../../types/notifications';
import { showToast } from '../common/Toast';

const TARGET_ROUTES = {
  home: 'Home',
  threats: 'OpenThreats',
  wifi: 'WifiScan',
  vpn: 'Vpn',
  cleaner: 'Cleaner',
} as const;

/** Acts on notification presses and shares. They wait for onboarding and for Quillon's lock. */
export function LaunchRequestHandler() {
  const { t } = useLocale();
  const { changes, launch, mainActivity, quillonLock } = useServices();
  const { scanDocuments } = useScanLauncher();
  const navigation = useNavigation();
  const isLocked = useServiceState(quillonLock.isLocked);
  const isVisible = useServiceState(mainActivity.isVisible);

  function openTarget(target: NotificationTarget) {
    switch (target.screen) {
      case 'threat':
        return navigation.navigate('OpenThreats', { threatId: target.threatId });
      case 'appUsage':
        return navigation.navigate('AppUsage', { packageName: target.packageName });
      default:
        return navigation.navigate(TARGET_ROUTES[target.screen]);
    }
  }

  function handleRequest(request: LaunchRequest) {
    switch (request.type) {
      case 'openScreen':
        return openTarget(request.target);
      case 'scanDocuments':
        return scanDocuments(request.uris);
      case 'checkText':
        return navigation.navigate('LinkCheck', { text: request.text });
      case 'reportUnsupportedShare':
        return showToast(t('realtime.unsupportedShare'));
    }
  }

  const handleWaitingRequests = useEffectEvent(() => launch.takeRequests().forEach(handleRequest));

  useEffect(() => {
    // A relock leaves the navigator mounted, and is decided only when the Activity is visible again.
    if (isLocked || !isVisible) return;
    handleWaitingRequests();
    return changes.subscribe(topic => {
      if (topic === 'launchRequest') handleWaitingRequests();
    });
  }, [changes, isLocked, isVisible]);

  return null;
}
