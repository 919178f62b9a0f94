import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { ONBOARDING_PERMISSIONS, type OnboardingPermission } from '../../types/onboarding';
import { Button } from '../common/Button';
import { HeroScreen } from '../common/HeroScreen';
import { HeroStatus } from '../common/HeroStatus';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { StatusRing } from '../common/StatusRing';
import { PERMISSION_ICONS } from '../permissions/permissionPresentation';
import { PermissionReasonRow } from '../permissions/PermissionReasonRow';
import { PERMISSION_REASONS } from '../permissions/permissionReasons';
import { StepButtons } from './StepButtons';

interface PermissionStepProps {
  kind: OnboardingPermission;
  onNext(): void;
  onBack(): void;
}

function PermissionHero({ kind, fraction }: { kind: OnboardingPermission; fraction: number }) {
  const { t } = useLocale();
  const { isShort } = useLayout();
  const title = t(`onboarding.requests.${kind}.title`);
  const isDisclosure = kind === 'accessibility';
  useAnnouncement(title);

  return (
    <>
      {/* The reasons take precedence over the picture. */}
      {!isShort && (
        <StatusRing tone="progress" fraction={fraction} size={isDisclosure ? 128 : 200}>
          <Icon name={PERMISSION_ICONS[kind]} color="onHero" size={isDisclosure ? 44 : 64} />
        </StatusRing>
      )}
      <HeroStatus
        title={title}
        subtitle={t(
          isDisclosure ? 'permissions.disclosure.summary' : `onboarding.requests.${kind}.hint`,
        )}
      />
    </>
  );
}

export function PermissionStep({ kind, onNext, onBack }: PermissionStepProps) {
  const { t } = useLocale();
  const { permissions } = useServices();
  const { isGranted } = usePermission(kind);
  const { runAction, isPending } = useAction();
  const [isDenied, setIsDenied] = useState(false);
  const number = ONBOARDING_PERMISSIONS.indexOf(kind) + 1;
  const total = ONBOARDING_PERMISSIONS.length;

  async function requestPermission() {
    if (await permissions.requestPermission(kind, { hasConsent: true })) onNext();
    else setIsDenied(true);
  }

  const requestButtons = (
    <StepButtons
      main={{
        label: t(kind === 'accessibility' ? 'permissions.disclosure.agree' : 'common.allow'),
        isDisabled: isPending,
        onPress: () => runAction(requestPermission),
      }}
      other={{ label: t('common.later'), onPress: onNext }}
    />
  );

  return (
    <HeroScreen
      title={t('onboarding.step', { number, total })}
      leadingAction={{ icon: 'arrow-back', label: t('common.back'), onPress: onBack }}
      hero={<PermissionHero kind={kind} fraction={number / total} />}
    >
      {isGranted && <Notice tone="success" icon="check-circle" message={t('onboarding.granted')} />}
      {isDenied && !isGranted && <Notice tone="warning" message={t('onboarding.denied')} />}
      <RowGroup>
        {PERMISSION_REASONS[kind].map(reason => (
          <PermissionReasonRow key={reason.name} {...reason} />
        ))}
      </RowGroup>
      {/* Not a fixed footer: on a small screen, that would allow consent to an unseen disclosure. */}
      <View style={{ marginTop: 'auto' }}>
        {isGranted ? <Button label={t('common.continue')} onPress={onNext} /> : requestButtons}
      </View>
    </HeroScreen>
  );
}
