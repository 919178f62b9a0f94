import type { Classification, Threat } from './threats';

/** Tells the accessibility service where one browser shows its address. */
export interface UrlBarLocator {
  packageName: string;
  /** Names of view ids in the browser's package. */
  viewIds: string[];
  /** Test tags of a Compose toolbar, which only a walk of the window finds. */
  composeTags: string[];
}

export interface UrlBar {
  packageName: string;
  text: string;
}

export interface InstalledBrowser {
  packageName: string;
  label: string;
  isDefault: boolean;
}

interface BrowserGateway {
  listBrowsers(): Promise<InstalledBrowser[]>;
  /** Sets the URL bars that are read, for the life of the process. With none, no browser is read. */
  setUrlBarLocators(locators: UrlBarLocator[]): Promise<void>;
  /** One for each visible browser window. A hidden bar, or one being typed in, keeps its last text. */
  readUrlBars(): Promise<UrlBar[]>;
  /** Sends Android's Back. Resolves with false, and sends nothing, unless the browser has the focus. */
  pressBack(packageName: string): Promise<boolean>;
  /** Chromium-based browsers load it in the current tab, and others in a new one. */
  openBlankPage(packageName: string): Promise<void>;
}

interface ClipboardReader {
  /** Resolves with an empty string if the clipboard holds no text. */
  readText(): Promise<string>;
}

interface ScreenReader {
  /** Moves TalkBack's focus to `view`, the instance of a mounted View. */
  focusView(view: object): void;
}

export interface WebShieldDeviceDependencies {
  browserGateway: BrowserGateway;
  clipboardReader: ClipboardReader;
  screenReader: ScreenReader;
}

export type WebShieldEvent =
  { type: 'urlBarsChanged'; urlBars: UrlBar[] } | { type: 'accessibilityConnectionChanged' };

export interface UrlDetection extends Classification {
  matchedBy: 'host' | 'reputation';
}

type UncheckedReason = 'offline' | 'lookupFailed' | 'privateHost' | 'malformed';

export type UrlCheckResult =
  | { status: 'dangerous'; detection: UrlDetection }
  | { status: 'noKnownThreat' }
  | { status: 'unchecked'; reason: UncheckedReason };

export interface CheckedLink {
  address: string;
  /** Null if the link is malformed. */
  hostname: string | null;
  result: UrlCheckResult | { status: 'pending' };
}

export type LinkStatus = CheckedLink['result']['status'];

/** `target` is the URL with no query, and `label` its hostname. The status is `ignored` after "Proceed anyway". */
export type BlockedSite = Threat & { targetKind: 'url' };

export interface UnsupportedBrowser {
  label: string;
  /** An installed browser that is supported. */
  alternativeLabel: string | null;
}
