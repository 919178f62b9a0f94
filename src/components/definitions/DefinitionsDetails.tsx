import { useLocale } from '../../hooks/useLocale';
import type { DefinitionsStatus } from '../../types/definitions';
import { FigureStrip } from '../common/FigureStrip';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SectionLabel } from '../common/SectionLabel';
import { getListedCounts } from './definitionsPresentation';

export function DefinitionsDetails({ status }: { status: DefinitionsStatus }) {
  const { t, formatDateTime } = useLocale();
  const { summary, areUpdatesEnabled } = status;
  const { apps, files, sites } = getListedCounts(summary);
  return (
    <>
      <SectionLabel label={t('definitions.knownThreats')} />
      <FigureStrip
        figures={[
          { label: t('definitions.figures.apps', { count: apps }), value: apps },
          { label: t('definitions.figures.files', { count: files }), value: files },
          { label: t('definitions.figures.sites', { count: sites }), value: sites },
        ]}
      />
      <RowGroup label={t('definitions.onThisPhone')}>
        <Row icon="tag" title={t('definitions.version')} subtitle={summary.version} />
        <Row
          icon="event"
          title={t('definitions.published')}
          subtitle={formatDateTime(summary.builtAt)}
        />
        <Row
          icon="autorenew"
          title={t('definitions.automaticUpdates')}
          subtitle={areUpdatesEnabled ? t('definitions.automaticUpdatesHint') : t('common.off')}
        />
      </RowGroup>
    </>
  );
}
