import type { Settings } from '../types/settings';
import { useAction } from './useAction';
import { useServices } from './useServices';
import { useServiceState } from './useServiceState';

export function useSettings() {
  const { settings } = useServices();
  const { runAction } = useAction();
  return {
    settings: useServiceState(settings.getSettings),
    updateSettings: (update: Partial<Settings>) => runAction(() => settings.updateSettings(update)),
  };
}
