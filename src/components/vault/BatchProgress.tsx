import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import type { VaultActivity } from '../../types/vault';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';

const OPERATION_ICONS = {
  import: 'enhanced-encryption',
  deleteOriginals: 'hide-image',
  restore: 'unarchive',
  delete: 'delete-outline',
} as const;

type BatchProgressProps = Extract<VaultActivity, { state: 'running' }>;

export function BatchProgress({ operation, completedCount, totalCount }: BatchProgressProps) {
  const { t } = useLocale();
  const { vault } = useServices();
  const { toneAccents } = useTheme();
  const { runAction, isPending } = useAction();
  // The current photo counts as half done, so the bar is never empty.
  const fraction = (completedCount + 0.5) / totalCount;

  return (
    <Card>
      <Row
        icon={OPERATION_ICONS[operation]}
        tone="privacy"
        title={t(`vault.${operation}.progress`, { number: completedCount + 1, total: totalCount })}
        action={
          <Button
            label={t('common.cancel')}
            variant="text"
            isCompact
            isBusy={isPending}
            onPress={() => runAction(vault.stopBatch)}
          />
        }
      >
        <View style={styles.bar}>
          <ProgressBar segments={[{ fraction, color: toneAccents.privacy }]} />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: SPACING.sm },
});
