import { useEffect, useState, useSyncExternalStore, type FormEvent } from 'react';
import { BLANK_URL, NEW_TAB_URL, URL_BAR_HINT } from '../../fakes/webShield/createFakeBrowser';
import { SAMPLE_SITES } from '../../sampleData/webShieldSamples';
import { usePreview } from '../usePreview';
import './browserApp.css';

function BrowserPage({ url }: { url: string }) {
  const { browser } = usePreview().phone;
  if (url === BLANK_URL) return null;
  const sites = Object.values(SAMPLE_SITES);
  const isNewTab = url === NEW_TAB_URL;
  const title = isNewTab ? 'New tab' : sites.find(site => site.url === url)?.title;

  return (
    <div className="browser-page">
      <h2>{title ?? url}</h2>
      <p>
        {isNewTab ? 'Type any address, or open a sample.' : 'This page stands in for the site.'}
      </p>
      {sites.map(site => (
        <button key={site.url} onClick={() => browser.loadUrl(site.url)}>
          <strong>{site.title}</strong>
          {site.url}
        </button>
      ))}
    </div>
  );
}

/** The simulated browser. It shows an address in its URL bar and makes no request. */
export function BrowserApp() {
  const { browser, backButton } = usePreview().phone;
  const url = useSyncExternalStore(browser.subscribe, browser.getCurrentUrl);
  const [typedText, setTypedText] = useState<string | null>(null);
  const shownText = url === NEW_TAB_URL ? '' : browser.getUrlBarText();
  useEffect(() => backButton.interceptPress(browser.pressBack), [backButton, browser]);

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    if (typedText?.trim()) browser.loadUrl(typedText.trim());
    setTypedText(null);
  }

  return (
    <div className="browser-app">
      <form onSubmit={handleSubmit}>
        <button
          type="button"
          className="glyph"
          aria-label="Previous page"
          onClick={browser.pressBack}
        >
          arrow_back
        </button>
        <input
          aria-label="URL bar"
          placeholder={URL_BAR_HINT}
          spellCheck={false}
          value={typedText ?? shownText}
          onChange={event => setTypedText(event.target.value)}
          onFocus={event => event.target.select()}
          onBlur={() => setTypedText(null)}
        />
      </form>
      <BrowserPage url={url} />
    </div>
  );
}
