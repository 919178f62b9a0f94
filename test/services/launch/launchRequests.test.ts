import type { LaunchEvent } from '../../../src/types/launch';
import { createTestApp } from '../../support/createTestApp';

const DOCUMENT_URI = 'content://com.example.mail/attachments/1';
const PRESS_EVENT = { type: 'notificationPressed', postId: '1', data: { screen: 'vpn' } } as const;

async function collectRequests(...events: LaunchEvent[]) {
  const { phone, services } = await createTestApp();
  await Promise.all(events.map(phone.appProcess.sendDeviceEvent));
  return services.launch.takeRequests();
}

describe('a notification press', () => {
  it.each([
    { screen: 'threat', threatId: '6f1c2a90-0000-4000-8000-000000000000' },
    { screen: 'appUsage', packageName: 'com.example.chat' },
    { screen: 'wifi' },
  ])('requests the target %j without other data', async target => {
    const requests = await collectRequests({ ...PRESS_EVENT, data: { ...target, postId: '1' } });

    expect(requests).toEqual([{ type: 'openScreen', target }]);
  });

  it.each([
    undefined,
    null,
    '{"screen":"vpn"}',
    { screen: 'vault' },
    { screen: 'constructor' },
    { screen: 'threat' },
    { screen: 'threat', threatId: 7 },
    { screen: 'appUsage', packageName: '../../data' },
  ])('ignores the data %j', async data => {
    expect(await collectRequests({ ...PRESS_EVENT, data })).toEqual([]);
  });

  it('is handled once when it is reported twice', async () => {
    expect(await collectRequests(PRESS_EVENT, PRESS_EVENT)).toHaveLength(1);
  });

  it('is handled once on a full disk', async () => {
    const { phone, services } = await createTestApp();
    phone.fileSystem.setDiskFull(true);

    await Promise.all([PRESS_EVENT, PRESS_EVENT].map(phone.appProcess.sendDeviceEvent));

    expect(services.launch.takeRequests()).toHaveLength(1);
  });

  it('is not repeated when a new process restores the task', async () => {
    const { phone, restartApp } = await createTestApp();
    await phone.appProcess.sendDeviceEvent(PRESS_EVENT);
    const services = await restartApp();

    await phone.appProcess.sendDeviceEvent(PRESS_EVENT);

    expect(services.launch.takeRequests()).toEqual([]);
  });
});

describe('a share', () => {
  const shareContent = (uris: string[], text: string | null = null) =>
    collectRequests({ type: 'contentShared', uris, text });

  it('scans each distinct file and ignores the caption', async () => {
    expect(await shareContent([DOCUMENT_URI, DOCUMENT_URI], 'caption')).toEqual([
      { type: 'scanDocuments', uris: [DOCUMENT_URI] },
    ]);
  });

  it('checks text', async () => {
    expect(await shareContent([], 'example.com')).toEqual([
      { type: 'checkText', text: 'example.com' },
    ]);
  });

  it.each([
    'file:///data/user/0/com.quillon.security/databases/quillon.db',
    'content://com.quillon.security.fileprovider/shared/photo.jpg',
    'content://0@com.quillon.security.fileprovider/shared/photo.jpg',
    'content://com.quillon%2Esecurity.fileprovider/shared/photo.jpg',
  ])('rejects %s and scans the other file', async uri => {
    expect(await shareContent([uri, DOCUMENT_URI])).toEqual([
      { type: 'scanDocuments', uris: [DOCUMENT_URI] },
      { type: 'reportUnsupportedShare' },
    ]);
  });

  it('is reported if it has no content', async () => {
    expect(await shareContent([], ' ')).toEqual([{ type: 'reportUnsupportedShare' }]);
  });
});
