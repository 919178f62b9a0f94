import type { PushGateway, PushMessage } from '../../../src/types/push';

export function createFakePushGateway() {
  const sentTokens: string[] = [];
  const sentMessages: { token: string; message: PushMessage }[] = [];
  const gateway: PushGateway = {
    registerToken: async token => void sentTokens.push(token),
    sendMessage: async (token, message) => void sentMessages.push({ token, message }),
  };
  return { ...gateway, getSentTokens: () => sentTokens, getSentMessages: () => sentMessages };
}
