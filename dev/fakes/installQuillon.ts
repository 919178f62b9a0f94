import { createServices } from '../../src/services/createServices';
import type { Dependencies } from '../../src/types/dependencies';
import type { FakePhone } from './createFakePhone';

const waitForever = () => new Promise<never>(() => undefined);

/** After `deathSignal` aborts, calls to `target` have no effect, never settle and run no callback. */
function bindToProcess<Target extends object>(target: Target, deathSignal: AbortSignal): Target {
  function guardCallback(argument: unknown) {
    if (typeof argument !== 'function') return argument;
    return (...values: unknown[]) => (deathSignal.aborted ? undefined : argument(...values));
  }

  return new Proxy(target, {
    get(_target, name) {
      const member: unknown = Reflect.get(target, name);
      if (typeof member !== 'function') return member;
      return (...values: unknown[]) => {
        if (deathSignal.aborted) return waitForever();
        const result: unknown = member.apply(target, values.map(guardCallback));
        return result instanceof Promise
          ? result.finally(() => deathSignal.aborted && waitForever())
          : result;
      };
    },
  });
}

/** Makes `phone.appProcess` run the production services on the phone's fakes, or on `overrides`. */
export function installQuillon(phone: FakePhone, overrides: Partial<Dependencies> = {}) {
  phone.appProcess.setEntry(deathSignal => {
    const { clock, crypto, databaseDriver, ...others } = { ...phone, ...overrides };
    const boundEntries = Object.entries(others).map(([name, fake]) => [
      name,
      bindToProcess(fake, deathSignal),
    ]);
    return createServices({
      ...(Object.fromEntries(boundEntries) as typeof others),
      clock,
      crypto,
      databaseDriver: {
        openDatabase: async name =>
          bindToProcess(await databaseDriver.openDatabase(name), deathSignal),
        openReadOnlyDatabase: async path =>
          bindToProcess(await databaseDriver.openReadOnlyDatabase(path), deathSignal),
      },
    });
  });
}
