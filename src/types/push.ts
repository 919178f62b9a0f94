export interface PushMessage {
  title: string;
  body: string;
}

/** What a push vendor would implement. The app has none, because every notification is local. */
export interface PushGateway {
  registerToken(token: string): Promise<void>;
  sendMessage(token: string, message: PushMessage): Promise<void>;
}
