import {
  PERMISSION_KINDS,
  type PermissionKind,
  type PermissionPrompt,
} from '../../types/permissions';
import type { ServiceContext } from '../serviceContext';
import { findPermissionBlocker } from './findPermissionBlocker';

export type PermissionService = Awaited<ReturnType<typeof createPermissionService>>;

export async function createPermissionService({
  permissionGateway,
  changes,
}: Pick<ServiceContext, 'permissionGateway' | 'changes'>) {
  let grants = await permissionGateway.getGrants();
  let prompt: PermissionPrompt | null = null;
  let resolveConsent: ((isAccepted: boolean) => void) | undefined;

  async function refreshGrants() {
    const currentGrants = await permissionGateway.getGrants();
    if (PERMISSION_KINDS.every(kind => currentGrants[kind] === grants[kind])) return;
    grants = currentGrants;
    changes.emit('permissions');
    // A settings screen that opens in its own task returns its result before the user has answered.
    if (prompt && 'kind' in prompt && grants[prompt.kind]) setPrompt(null);
  }

  /** Asks Android. Use it before background work. */
  async function checkPermission(kind: PermissionKind): Promise<boolean> {
    await refreshGrants();
    return grants[kind];
  }

  /** A disclosure that is closed or replaced without an answer counts as declined. */
  function setPrompt(nextPrompt: PermissionPrompt | null) {
    resolveConsent?.(false);
    prompt = nextPrompt;
    changes.emit('permissionPrompt');
  }

  function requestAccessibilityConsent(): Promise<boolean> {
    setPrompt({ type: 'accessibilityDisclosure' });
    return new Promise(resolve => (resolveConsent = resolve));
  }

  /**
   * Resolves with whether `kind` is granted when the user is back. A request for accessibility first
   * waits for consent to its disclosure, unless the caller has shown that and passes `hasConsent`.
   */
  async function requestPermission(
    kind: PermissionKind,
    { hasConsent } = { hasConsent: false },
  ): Promise<boolean> {
    if (await checkPermission(kind)) return true;
    if (kind === 'accessibility' && !hasConsent && !(await requestAccessibilityConsent()))
      return false;
    // Android ignores a request for background location that comes before foreground location.
    if (kind === 'backgroundLocation' && !(await requestPermission('location'))) return false;

    await permissionGateway.requestPermission(kind);
    if (await checkPermission(kind)) return true;
    const blocker = findPermissionBlocker(kind, await permissionGateway.getRestrictions());
    if (blocker) setPrompt({ type: blocker, kind });
    return false;
  }

  return {
    /** The grants as last read. */
    getGrants: () => grants,
    refreshGrants,
    checkPermission,
    requestPermission,
    /** What PermissionPromptHost shows. */
    getPrompt: () => prompt,
    closePrompt: () => setPrompt(null),

    acceptDisclosure() {
      resolveConsent?.(true);
      setPrompt(null);
    },
  };
}
