import { useId, type ReactElement } from 'react';
import { NavLink } from 'react-router';

const GROUP_CLASSES = 'flex shrink-0 rounded-pill border border-line bg-surface-secondary p-1';
const TAB_CLASSES =
  'relative flex h-8.5 grow items-center justify-center rounded-pill px-4 font-semibold whitespace-nowrap text-muted transition hover:text-primary';

interface TabsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chooses one of a few values. It is a radio group, so the arrow keys move the selection. */
export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  const name = useId();
  return (
    <div role="radiogroup" aria-label={label} className={GROUP_CLASSES}>
      {options.map((option) => (
        <label
          key={option.value}
          className={`${TAB_CLASSES} has-checked:bg-brand-tint has-checked:text-primary`}
        >
          <input
            type="radio"
            name={name}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
            className="absolute inset-0 size-full cursor-pointer appearance-none rounded-pill"
          />
          {option.label}
        </label>
      ))}
    </div>
  );
}

interface LinkTabsProps {
  label: string;
  links: { to: string; label: string }[];
}

/** Tabs that each have their own URL. */
export function LinkTabs({ label, links }: LinkTabsProps): ReactElement {
  return (
    <nav aria-label={label} className={GROUP_CLASSES}>
      {links.map((link) => (
        <NavLink
          key={link.to}
          to={link.to}
          className={`${TAB_CLASSES} aria-[current=page]:bg-brand-tint aria-[current=page]:text-primary`}
        >
          {link.label}
        </NavLink>
      ))}
    </nav>
  );
}
