import { Header } from '../../components/common/Header';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { buildThreatGuideHtml } from '../../components/threats/buildThreatGuideHtml';
import { useLocale } from '../../hooks/useLocale';
import { useNativeViews } from '../../hooks/useNativeViews';
import { useServices } from '../../hooks/useServices';
import { useRouteParams } from '../../navigation/useRouteParams';
import { useTheme } from '../../theme/ThemeProvider';

export function ThreatGuideScreen() {
  const { t } = useLocale();
  const { i18n } = useServices();
  const theme = useTheme();
  const { HtmlView } = useNativeViews();
  const { category } = useRouteParams<'ThreatGuide'>();

  return (
    <ScreenFrame>
      <Header title={t('threats.learnMore')} />
      <HtmlView
        html={buildThreatGuideHtml(category, i18n.language, t, theme)}
        title={t(`threats.categories.${category}.title`)}
        backgroundColor={theme.colors.background}
      />
    </ScreenFrame>
  );
}
