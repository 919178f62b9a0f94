import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

const CHOICE_ICONS = {
  checkbox: { checked: 'check-box', unchecked: 'check-box-outline-blank' },
  radio: { checked: 'radio-button-checked', unchecked: 'radio-button-unchecked' },
} as const;

interface ChoiceRowProps extends Omit<RowProps, 'control' | 'trailing'> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow({ role, isChecked, ...rowProps }: ChoiceRowProps) {
  const icon = CHOICE_ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <Row
      {...rowProps}
      control={{ role, isChecked }}
      trailing={<Icon name={icon} color={isChecked ? 'primary' : 'textMuted'} />}
    />
  );
}
