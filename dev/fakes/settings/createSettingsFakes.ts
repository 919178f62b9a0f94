import { NOTIFICATION_KINDS } from '../../../src/types/notifications';
import type { BuildInfo } from '../../../src/types/settings';
import type { FakeCore } from '../createFakeCore';
import { createFakePushGateway } from './createFakePushGateway';

const SHARE_PREVIEW_LENGTH = 240;
const BUILD_INFO: BuildInfo = {
  version: '1.0.0',
  buildNumber: '1',
  deviceModel: 'Simulated phone',
  androidVersion: '17',
};

function createFakeShareSheet({ dialogs }: FakeCore) {
  const sharedTexts: string[] = [];
  return {
    async shareText(text: string) {
      sharedTexts.push(text);
      const message = text.slice(0, SHARE_PREVIEW_LENGTH);
      await dialogs.showDialog({ title: 'Share', message, choices: ['Close'] });
    },
    getSharedTexts: () => sharedTexts,
  };
}

export function createSettingsFakes(core: FakeCore) {
  core.systemSettings.subscribeToChanges(screen => {
    if (screen.name !== 'notificationChannel') return;
    const kind = NOTIFICATION_KINDS.find(candidate => candidate === screen.channelId);
    if (kind) core.notificationGateway.setChannelBlocked(kind, false);
  });

  return {
    buildInfoProvider: { getBuildInfo: () => BUILD_INFO },
    pushGateway: createFakePushGateway(),
    shareSheet: createFakeShareSheet(core),
  };
}
