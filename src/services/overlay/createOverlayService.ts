import type { OverlayContent } from '../../types/overlay';
import type { ServiceContext } from '../serviceContext';

/** The block page names a site, so it must not show over a locked browser. */
const CONTENTS_BY_PRIORITY: OverlayContent[] = ['appLock', 'blockPage'];

export type OverlayService = ReturnType<typeof createOverlayService>;

/** Shares the second Activity between the Lock Overlay and the block page. */
export function createOverlayService({
  overlayGateway,
  changes,
}: Pick<ServiceContext, 'overlayGateway' | 'changes'>) {
  const requestedContents = new Set<OverlayContent>();
  let isVisible = false;

  async function closeIfEmpty() {
    if (requestedContents.size === 0) await overlayGateway.hideOverlay();
  }

  return {
    getContent: () => CONTENTS_BY_PRIORITY.find(content => requestedContents.has(content)) ?? null,

    /** Each call brings the Activity to the front. */
    async showContent(content: OverlayContent) {
      requestedContents.add(content);
      changes.emit('overlay');
      await overlayGateway.showOverlay();
    },

    async hideContent(content: OverlayContent) {
      if (!requestedContents.delete(content)) return;
      changes.emit('overlay');
      await closeIfEmpty();
    },

    async handleActivityChanged(isActivityVisible: boolean) {
      isVisible = isActivityVisible;
      changes.emit('overlay');
      // Kotlin starts the Activity on its own, and Android can restore it after a process death.
      if (isVisible) await closeIfEmpty();
    },

    isVisible: () => isVisible,
    openLauncher: () => overlayGateway.openLauncher(),
  };
}
