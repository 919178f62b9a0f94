import { ChoiceRow } from './ChoiceRow';
import { Sheet, SheetRows, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends SheetProps {
  options: { value: Value; label: string; description?: string }[];
  selectedValue: Value | null;
  onSelect(value: Value): void;
}

/** Picks one of a few options, and closes. */
export function OptionSheet<Value extends string | number>(props: OptionSheetProps<Value>) {
  const { title, options, selectedValue, onSelect, onClose, children } = props;

  function handleSelect(value: Value) {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <SheetRows>
        {options.map(({ value, label, description }) => (
          <ChoiceRow
            key={value}
            role="radio"
            title={label}
            subtitle={description}
            isChecked={value === selectedValue}
            onPress={() => handleSelect(value)}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
