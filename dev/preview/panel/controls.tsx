import type { PropsWithChildren } from 'react';
import { REMOTE_MODES, type RemoteBehavior } from '../../fakes/createRemoteBehavior';
import { usePolling } from '../usePreview';

interface ControlProps<Value> {
  label: string;
  getValue(): Value;
  setValue(value: Value): unknown;
}

export function ControlSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <section aria-label={title}>
      <h3>{title}</h3>
      <div className="controls">{children}</div>
    </section>
  );
}

export function CheckboxControl({ label, getValue, setValue }: ControlProps<boolean>) {
  const renderAgain = usePolling();

  function handleChange(isChecked: boolean) {
    setValue(isChecked);
    renderAgain();
  }

  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={getValue()}
        onChange={event => handleChange(event.target.checked)}
      />
    </label>
  );
}

export function SelectControl<Value extends string>({
  label,
  options,
  getValue,
  setValue,
}: ControlProps<Value> & { options: readonly Value[] }) {
  const renderAgain = usePolling();

  function handleChange(value: Value) {
    setValue(value);
    renderAgain();
  }

  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={getValue()}
        onChange={event => handleChange(event.target.value as Value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function RemoteModeControl({
  label,
  behavior,
}: {
  label: string;
  behavior: Pick<RemoteBehavior, 'getMode' | 'setMode'>;
}) {
  return (
    <SelectControl
      label={label}
      options={REMOTE_MODES}
      getValue={behavior.getMode}
      setValue={behavior.setMode}
    />
  );
}

export function FileDropControl({
  label,
  onFile,
}: {
  label: string;
  onFile(name: string, content: Uint8Array<ArrayBuffer>): unknown;
}) {
  async function handleChange(input: HTMLInputElement) {
    for (const file of input.files ?? [])
      await onFile(file.name, new Uint8Array(await file.arrayBuffer()));
    input.value = '';
  }

  return (
    <label className="drop-zone">
      {label}
      <input type="file" multiple onChange={event => handleChange(event.target)} />
    </label>
  );
}
