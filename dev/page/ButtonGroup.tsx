import type { ReactElement } from "react";

interface ButtonGroupProps<Value> {
  className: string;
  label: string;
  options: { value: Value; title: string }[];
  value: Value;
  onSelect: (value: Value) => void;
}

export const ButtonGroup = <Value extends string>({
  className,
  label,
  options,
  value,
  onSelect,
}: ButtonGroupProps<Value>): ReactElement => (
  <div className={`button-group ${className}`} role="group" aria-label={label}>
    {options.map((option) => (
      <button
        key={option.value}
        aria-pressed={option.value === value}
        onClick={() => onSelect(option.value)}
      >
        <span>{option.title}</span>
      </button>
    ))}
  </div>
);
