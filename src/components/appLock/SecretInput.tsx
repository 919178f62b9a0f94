import type { SecretType } from '../../types/appLock';
import { PatternGrid } from './PatternGrid';
import { PinPad } from './PinPad';

interface SecretInputProps {
  secretType: SecretType;
  isDisabled: boolean;
  onSubmit(value: string): void;
}

export function SecretInput({ secretType, ...props }: SecretInputProps) {
  return secretType === 'pin' ? <PinPad {...props} /> : <PatternGrid {...props} />;
}
