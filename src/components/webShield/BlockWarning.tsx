import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { useNativeViews } from '../../hooks/useNativeViews';
import { useServices } from '../../hooks/useServices';
import type { WebUrl } from '../../services/urls/webUrl';
import type { UrlDetection } from '../../types/webShield';
import { buildBlockPageHtml } from './buildBlockPageHtml';
import { formatAddress, getSiteDanger } from './sitePresentation';

const MAX_PATH_LENGTH = 60;

/** Adds the path where the verdict covers that page only. */
function describeBlockedAddress({ hostname, path }: WebUrl, detection: UrlDetection): string {
  if (detection.matchedBy === 'host') return hostname;
  const shortPath = path.length > MAX_PATH_LENGTH ? `${path.slice(0, MAX_PATH_LENGTH)}…` : path;
  return formatAddress(hostname + shortPath);
}

/** TalkBack reads the warning from a native label, which is ready before the web view has loaded. */
export function BlockWarning({ url, detection }: { url: WebUrl; detection: UrlDetection }) {
  const { t } = useLocale();
  const { i18n, screenReader } = useServices();
  const { HtmlView } = useNativeViews();
  const warningRef = useRef<View>(null);
  const title = t('webShield.blockPage.title');
  const explanation = t(`webShield.dangers.${getSiteDanger(detection)}.explanation`);
  const address = describeBlockedAddress(url, detection);

  useAnnouncement(t('webShield.blockPage.announcement', { hostname: url.hostname }));
  useEffect(() => {
    if (warningRef.current) screenReader.focusView(warningRef.current);
  }, [screenReader, address]);

  return (
    <View
      ref={warningRef}
      accessible
      role="alert"
      aria-label={`${title}: ${url.hostname}. ${explanation}`}
      style={styles.fill}
    >
      <View aria-hidden style={styles.fill}>
        <HtmlView
          title={title}
          html={buildBlockPageHtml({ languageTag: i18n.language, title, explanation, address })}
          backgroundColor="transparent"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
