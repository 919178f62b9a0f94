import type { UncheckedRule } from '../../types/privacy';
import type { ServiceContext } from '../serviceContext';
import type { AppAccessReader, InspectedApp } from './createAppAccessReader';

export interface RuleContext extends Pick<
  ServiceContext,
  'clock' | 'formatters' | 'i18n' | 'privacyGateway'
> {
  appAccessReader: AppAccessReader;
}

export interface Cause {
  /** Tells the causes of one rule apart. A new key is a new finding, which no dismissal covers. */
  key: string;
  message: string;
  app?: InspectedApp;
}

/** Resolves with every current cause, or with the reason why the rule cannot run. */
export type FindCauses = (context: RuleContext) => Promise<Cause[] | UncheckedRule['reason']>;
