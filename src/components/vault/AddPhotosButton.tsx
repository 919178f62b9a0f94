import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServiceState } from '../../hooks/useServiceState';
import { useServices } from '../../hooks/useServices';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonStack } from '../common/ButtonStack';
import { Sheet } from '../common/Sheet';

const IMPORT_PERMISSIONS = ['storage', 'mediaLocation'] as const;

type ImportPermission = (typeof IMPORT_PERMISSIONS)[number];

/** Explains a missing permission first, and works without it. */
export function AddPhotosButton({ isFloating }: { isFloating?: boolean }) {
  const { t } = useLocale();
  const { vault, permissions } = useServices();
  const { runAction } = useAction();
  const isPicking = useServiceState(vault.getActivity).state === 'picking';
  const [explainedPermission, setExplainedPermission] = useState<ImportPermission>();
  const closeSheet = () => setExplainedPermission(undefined);

  function startImport() {
    closeSheet();
    runAction(vault.importPhotos);
  }

  function handlePress() {
    const missingPermission = IMPORT_PERMISSIONS.find(kind => !permissions.getGrants()[kind]);
    if (missingPermission) setExplainedPermission(missingPermission);
    else startImport();
  }

  function handleAllow() {
    closeSheet();
    runAction(async () => {
      if (await permissions.requestPermission('storage'))
        await permissions.requestPermission('mediaLocation');
      // A long stay in Android's Settings locks the vault.
      if (vault.isUnlocked()) await vault.importPhotos();
    });
  }

  return (
    <View style={isFloating ? styles.floating : styles.inline}>
      <Button
        label={t('vault.grid.add')}
        icon="add-photo-alternate"
        isBusy={isPicking}
        onPress={handlePress}
      />
      {explainedPermission && (
        <Sheet title={t(`vault.permission.${explainedPermission}.title`)} onClose={closeSheet}>
          <AppText color="textMuted">
            {t(`vault.permission.${explainedPermission}.message`)}
          </AppText>
          <ButtonStack>
            <Button label={t('common.allow')} onPress={handleAllow} />
            <Button label={t('vault.permission.skip')} variant="text" onPress={startImport} />
          </ButtonStack>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: SPACING.base,
    bottom: SPACING.base,
    maxWidth: '90%',
    borderRadius: RADIUS.button,
    boxShadow: '0 4px 12px rgba(15, 23, 42, 0.3)',
  },
  inline: { marginTop: SPACING.md },
});
