import { useId, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { IoChevronDown, IoSearch } from 'react-icons/io5';

const CONTROL_CLASSES =
  'w-full rounded-input border border-line bg-surface-secondary px-3.5 outline-offset-0 placeholder:text-placeholder hover:border-line-strong disabled:opacity-50 aria-invalid:border-tone';

interface FieldProps {
  label: string;
  /** Leaves the label to assistive technology, for a control in a toolbar. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

function Field({
  label,
  hideLabel,
  hint,
  error,
  className = '',
  children,
}: FieldProps & { children: (controlProps: ControlProps) => ReactNode }): ReactElement {
  const id = useId();
  const messageId = error || hint ? `${id}-message` : undefined;
  return (
    <div data-tone="danger" className={`relative flex min-w-0 flex-col gap-1.5 ${className}`}>
      <label htmlFor={id} className={hideLabel ? 'sr-only' : 'font-semibold text-secondary'}>
        {label}
      </label>
      {children({ id, 'aria-invalid': !!error, 'aria-describedby': messageId })}
      {error ? (
        <p id={messageId} role="alert" className="text-tone-text">
          {error}
        </p>
      ) : (
        hint && (
          <p id={messageId} className="text-caption text-muted">
            {hint}
          </p>
        )
      )}
    </div>
  );
}

function splitProps<Props extends FieldProps>(props: Props) {
  const { label, hideLabel, hint, error, className, ...elementProps } = props;
  return [{ label, hideLabel, hint, error, className }, elementProps] as const;
}

export function TextField(props: FieldProps & ComponentProps<'input'>): ReactElement {
  const [fieldProps, inputProps] = splitProps(props);
  return (
    <Field {...fieldProps}>
      {(controlProps) => (
        <input className={`${CONTROL_CLASSES} h-11`} {...controlProps} {...inputProps} />
      )}
    </Field>
  );
}

export function TextArea(props: FieldProps & ComponentProps<'textarea'>): ReactElement {
  const [fieldProps, textAreaProps] = splitProps(props);
  return (
    <Field {...fieldProps}>
      {(controlProps) => (
        <textarea
          rows={3}
          className={`${CONTROL_CLASSES} py-2.5`}
          {...controlProps}
          {...textAreaProps}
        />
      )}
    </Field>
  );
}

interface SelectProps extends FieldProps, ComponentProps<'select'> {
  options: readonly { value: string; label: string }[];
}

export function Select({ options, ...props }: SelectProps): ReactElement {
  const [fieldProps, selectProps] = splitProps(props);
  return (
    <Field {...fieldProps}>
      {(controlProps) => (
        <div className="relative flex items-center">
          <select
            className={`${CONTROL_CLASSES} h-11 appearance-none truncate pr-9`}
            {...controlProps}
            {...selectProps}
          >
            {options.map(({ value, label }) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
          <IoChevronDown aria-hidden className="pointer-events-none absolute right-3 text-muted" />
        </div>
      )}
    </Field>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  className?: string;
}

export function SearchField({
  label,
  value,
  onChange,
  className = '',
}: SearchFieldProps): ReactElement {
  return (
    <div className={`relative flex min-w-0 items-center ${className}`}>
      <IoSearch
        aria-hidden
        size={16}
        className="pointer-events-none absolute left-3.5 text-muted"
      />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={100}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={`${CONTROL_CLASSES} h-11 pl-10`}
      />
    </div>
  );
}

export function Checkbox({
  label,
  hideLabel,
  ...inputProps
}: Pick<FieldProps, 'label' | 'hideLabel'> & ComponentProps<'input'>): ReactElement {
  return (
    <label className="relative inline-flex min-h-6 min-w-6 cursor-pointer items-center gap-2.5">
      <input type="checkbox" className="size-4.5 cursor-pointer accent-brand" {...inputProps} />
      <span className={hideLabel ? 'sr-only' : undefined}>{label}</span>
    </label>
  );
}
