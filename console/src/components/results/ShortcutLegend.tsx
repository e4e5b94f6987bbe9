import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '@/components/ui/fields';
import { SHORTCUT_KEYS, useShortcutSettings } from '@/hooks/useShortcut';

const DECISION_SHORTCUTS = ['shortlist', 'reject', 'undo'] as const;

function Shortcut({
  name,
  label,
}: {
  name: keyof typeof SHORTCUT_KEYS;
  label: string;
}): ReactElement {
  return (
    <li className="flex items-center gap-1.5">
      <kbd className="w-5.5 rounded-[6px] border border-b-2 border-line-strong text-center font-sans font-semibold text-primary">
        {SHORTCUT_KEYS[name]}
      </kbd>
      {label}
    </li>
  );
}

export function ShortcutLegend({ hasDecisions }: { hasDecisions: boolean }): ReactElement {
  const { t } = useTranslation();
  const { isEnabled } = useShortcutSettings();
  return (
    <div className="-mb-2 flex items-center justify-between text-caption text-muted print:hidden">
      <ul className={`flex gap-5 ${isEnabled ? '' : 'invisible'}`}>
        <Shortcut name="next" label={t('results.shortcuts.next')} />
        <Shortcut name="previous" label={t('results.shortcuts.previous')} />
        {hasDecisions &&
          DECISION_SHORTCUTS.map((name) => (
            <Shortcut key={name} name={name} label={t(`applications.decision.${name}`)} />
          ))}
      </ul>
      <Checkbox
        label={t('results.shortcuts.label')}
        checked={isEnabled}
        onChange={(event) => useShortcutSettings.setState({ isEnabled: event.target.checked })}
      />
    </div>
  );
}
