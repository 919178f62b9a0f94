import { useState } from 'react';
import { OptionSheet } from './OptionSheet';
import { Row, type RowProps } from './Row';

interface OptionRowProps<Value> extends Pick<RowProps, 'icon' | 'tone' | 'title'> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A setting that shows its current option, and opens an OptionSheet to change it. */
export function OptionRow<Value extends string | number>({
  icon,
  tone,
  ...sheetProps
}: OptionRowProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, options, selectedValue } = sheetProps;
  return (
    <>
      <Row
        icon={icon}
        tone={tone}
        title={title}
        subtitle={options.find(option => option.value === selectedValue)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
