import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useSettings } from '../../hooks/useSettings';
import { MEGABYTE } from '../../utils/units';
import { AppText } from '../common/AppText';
import { ChipGroup } from '../common/ChipGroup';
import { Row } from '../common/Row';
import { SectionLabel } from '../common/SectionLabel';
import { Sheet, SheetRows } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';

const THRESHOLDS_MB = [100, 250, 500, 1000];

function AutoCleanSheet({ onClose }: { onClose(): void }) {
  const { t, formatBytes } = useLocale();
  const { settings, updateSettings } = useSettings();
  return (
    <Sheet title={t('cleaner.autoClean.title')} onClose={onClose}>
      <AppText color="textMuted">{t('cleaner.autoClean.explanation')}</AppText>
      <SheetRows>
        <SwitchRow
          icon="auto-mode"
          title={t('cleaner.autoClean.weekly')}
          isOn={settings.autoClean === 'weekly'}
          onChange={isOn => updateSettings({ autoClean: isOn ? 'weekly' : 'off' })}
        />
      </SheetRows>
      <SectionLabel label={t('cleaner.autoClean.threshold')} />
      <ChipGroup
        label={t('cleaner.autoClean.threshold')}
        options={THRESHOLDS_MB.map(value => ({ value, label: formatBytes(value * MEGABYTE) }))}
        selectedValue={settings.autoCleanMinMb}
        isGrid
        onSelect={autoCleanMinMb => updateSettings({ autoCleanMinMb })}
      />
    </Sheet>
  );
}

export function AutoCleanRow() {
  const { t, formatBytes } = useLocale();
  const { autoClean, autoCleanMinMb } = useSettings().settings;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Row
        icon="auto-mode"
        title={t('cleaner.autoClean.title')}
        subtitle={
          autoClean === 'off'
            ? t('common.off')
            : t('cleaner.autoClean.summary', { size: formatBytes(autoCleanMinMb * MEGABYTE) })
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AutoCleanSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
