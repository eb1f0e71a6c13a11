import type {ReactNode} from 'react';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ChoiceProps<Value> {
  label: string;
  value: Value;
  /** Values by their labels. */
  options: Record<string, NoInfer<Value>>;
  onChange(value: NoInfer<Value>): void;
}

export function Choice<Value>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <div className="choice" role="group" aria-label={label}>
      <span>{label}</span>
      <div>
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <button
            key={optionLabel}
            aria-pressed={JSON.stringify(optionValue) === JSON.stringify(value)}
            onClick={() => onChange(optionValue)}>
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}
