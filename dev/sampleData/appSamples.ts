import { OWN_PACKAGE_NAME } from '../../src/types/apps';
import { DAY_MS } from '../../src/utils/units';
import type { AppPackage } from '../fakes/createFakeAppInventory';
import type { FakePhone } from '../fakes/createFakePhone';
import { createRandom } from './createRandom';
import { drawAppIcon, type GlyphName } from './drawAppIcon';

type AppSample = [label: string, glyphName: GlyphName, color: string, fields?: Partial<AppPackage>];

const SYSTEM = { isSystem: true };
const HIDDEN_SYSTEM = { isSystem: true, hasLauncherIcon: false };

const APP_SAMPLES: AppSample[] = [
  ['Quillon', 'shield', '#1D4ED8', { packageName: OWN_PACKAGE_NAME }],
  ['Browser', 'public', '#0284C7', { ...SYSTEM, packageName: 'com.android.chrome' }],
  ['Settings', 'settings', '#475569', { ...SYSTEM, packageName: 'com.android.settings' }],
  [
    'Package installer',
    'install-mobile',
    '#64748B',
    { ...HIDDEN_SYSTEM, packageName: 'com.android.packageinstaller' },
  ],
  ['Launcher', 'apps', '#64748B', HIDDEN_SYSTEM],
  ['Keyboard', 'keyboard', '#64748B', HIDDEN_SYSTEM],
  ['Calculator', 'calculate', '#334155', SYSTEM],
  ['Calendar', 'event', '#2563EB', SYSTEM],
  ['Camera', 'photo-camera', '#1E293B', SYSTEM],
  ['Clock', 'alarm', '#4F46E5', SYSTEM],
  ['Contacts', 'contacts', '#0369A1', SYSTEM],
  ['Files', 'folder', '#CA8A04', SYSTEM],
  ['Gallery', 'image', '#DB2777', SYSTEM],
  ['Messages', 'sms', '#2563EB', SYSTEM],
  ['Phone', 'call', '#16A34A', SYSTEM],
  ['Atlas Maps', 'map', '#059669'],
  ['Basket', 'shopping-basket', '#65A30D'],
  ['Blockfall', 'extension', '#9333EA'],
  ['Boarding', 'flight', '#0EA5E9'],
  ['Budget Book', 'savings', '#0D9488'],
  ['Chatter', 'chat', '#059669'],
  ['Chess Club', 'castle', '#57534E'],
  ['City Transit', 'directions-bus', '#DC2626'],
  ['Clips', 'play-arrow', '#DB2777'],
  ['Cloud Locker', 'cloud', '#3B82F6'],
  ['Crossword', 'grid-on', '#0F172A'],
  ['Daily Brief', 'newspaper', '#B91C1C'],
  ['Doc Scanner', 'document-scanner', '#0891B2'],
  ['Doorstep', 'delivery-dining', '#EA580C'],
  ['Forecast', 'wb-sunny', '#0284C7'],
  ['Friendsy', 'groups', '#4F46E5'],
  ['Harbor Bank', 'account-balance', '#1D4ED8'],
  ['Home Hub', 'lightbulb', '#D97706'],
  ['Huddle', 'videocam', '#7C3AED'],
  ['Keysafe', 'vpn-key', '#0F766E'],
  ['Lens Lab', 'camera', '#7C3AED'],
  ['Lingo Steps', 'translate', '#16A34A'],
  ['Mailbox', 'mail', '#DC2626'],
  ['Market Square', 'storefront', '#C2410C'],
  ['Notes', 'edit-note', '#CA8A04'],
  ['Page Turner', 'menu-book', '#92400E'],
  ['Parcel Watch', 'local-shipping', '#A16207'],
  ['Park Easy', 'local-parking', '#2563EB'],
  ['Pinboard', 'push-pin', '#E11D48'],
  ['Plant Pal', 'eco', '#15803D'],
  ['Podwave', 'podcasts', '#9333EA'],
  ['QR Reader', 'qr-code-scanner', '#334155'],
  ['Recipe Box', 'restaurant', '#EA580C'],
  ['Ride Now', 'local-taxi', '#0F172A'],
  ['Sketchpad', 'brush', '#C026D3'],
  ['Sleep Well', 'bedtime', '#4338CA'],
  ['Star Racer', 'rocket-launch', '#BE123C'],
  ['Stream Box', 'movie', '#B91C1C'],
  ['Tasks', 'task-alt', '#2563EB'],
  ['Trail Log', 'directions-run', '#EA580C'],
  ['Tunes', 'music-note', '#16A34A'],
  ['Wallet', 'wallet', '#1E40AF'],
  ['Yoga Daily', 'self-improvement', '#0D9488'],
];

/** "Harbor Bank" is `com.example.harborbank`. */
export function getSamplePackageName(label: string): string {
  return `com.example.${label.toLowerCase().replaceAll(' ', '')}`;
}

export function installSampleApp(
  phone: FakePhone,
  ...[label, glyphName, color, fields]: AppSample
) {
  return phone.appInventory.installApp({
    packageName: getSamplePackageName(label),
    label,
    iconUri: drawAppIcon(glyphName, color),
    ...fields,
  });
}

export function installAppSamples(phone: FakePhone) {
  const random = createRandom(1);
  for (const [label, glyphName, color, fields] of APP_SAMPLES) {
    const installedAtMs = phone.clock.getNow().getTime() - random.getInteger(60, 600) * DAY_MS;
    installSampleApp(phone, label, glyphName, color, { installedAtMs, ...fields });
  }
}
