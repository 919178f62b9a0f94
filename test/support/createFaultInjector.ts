import type { FakePhone } from '../../dev/fakes/createFakePhone';

export const FAULTS = ['powerLoss', 'fullDisk', 'error', 'errorAfterEffect'] as const;

export type Fault = (typeof FAULTS)[number];

/** Wraps each asynchronous call to the phone's files, databases, gallery and keychain as one step. */
export function createFaultInjector() {
  let interceptStep: ((runStep: () => Promise<unknown>) => Promise<unknown>) | null = null;

  function wrapMethods<Target extends object>(target: Target, names: (keyof Target)[]): Target {
    for (const name of names) {
      const method = target[name] as (...values: unknown[]) => Promise<unknown>;
      const wrapper = (...values: unknown[]) =>
        interceptStep ? interceptStep(() => method(...values)) : method(...values);
      Object.assign(target, { [name]: wrapper });
    }
    return target;
  }

  async function applyFault(phone: FakePhone, fault: Fault, runStep: () => Promise<unknown>) {
    switch (fault) {
      case 'powerLoss':
        phone.appProcess.killProcess();
        return phone.durableFiles.discardUnsyncedWrites();
      case 'fullDisk':
        phone.fileSystem.setDiskFull(true);
        return runStep();
      case 'error':
        throw new Error('EIO: injected before the step');
      case 'errorAfterEffect':
        await runStep();
        throw new Error('EIO: injected after the step');
    }
  }

  return {
    preparePhone(phone: FakePhone) {
      wrapMethods(phone.fileSystem, ['getEntry', 'readBytes', 'readDirectory', 'deleteFile']);
      wrapMethods(phone.durableFiles, ['createFile', 'appendBytes', 'syncFile', 'renameFile']);
      wrapMethods(phone.secretStore, ['writeSecret', 'deleteSecret']);
      wrapMethods(phone.imageProcessor, ['renderJpeg']);
      wrapMethods(phone.mediaStore, [
        'findPhotosBySize',
        'findPhoto',
        'readBytes',
        'deletePhoto',
        'createPendingPhoto',
        'appendBytes',
        'syncPhoto',
        'publishPhoto',
        'deletePendingPhotos',
      ]);
      const { openDatabase } = phone.databaseDriver;
      phone.databaseDriver.openDatabase = async fileName =>
        wrapMethods(await openDatabase(fileName), ['query', 'execute']);
    },

    /** Resolves with false if `operation` ends before it reaches `faultIndex`. */
    async runWithFault(
      phone: FakePhone,
      fault: Fault,
      faultIndex: number,
      operation: () => Promise<unknown>,
    ): Promise<boolean> {
      let stepCount = 0;
      interceptStep = runStep =>
        stepCount++ === faultIndex ? applyFault(phone, fault, runStep) : runStep();
      const death = new Promise<void>(resolve => phone.appProcess.subscribeToDeath(resolve));
      await Promise.race([operation().catch(() => undefined), death]);
      interceptStep = null;
      phone.fileSystem.setDiskFull(false);
      return stepCount > faultIndex;
    },
  };
}
