import { parseNewSkills, RESUME_LIMITS } from '@spotlit/common/resume';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';

interface SkillsEditorProps {
  skills: string[];
  onChange: (skills: string[]) => void;
}

export function SkillsEditor({ skills, onChange }: SkillsEditorProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const newSkills = parseNewSkills(text, skills);

  function getError(): string | undefined {
    const { skillLength, skillCount } = RESUME_LIMITS;
    if (newSkills.some((skill) => skill.length > skillLength)) {
      return t('resume.skills.tooLong', { max: skillLength });
    }
    const isOverLimit = skills.length + newSkills.length > skillCount;
    return isOverLimit ? t('resume.skills.tooMany', { max: skillCount }) : undefined;
  }

  function addSkills(): void {
    if (getError()) return;
    if (newSkills.length > 0) onChange([...skills, ...newSkills]);
    setText('');
  }

  return (
    <Section title={t('labels.resumeSection.skills')}>
      {skills.length > 0 && (
        <ChipRow>
          {skills.map((skill) => (
            <Chip
              key={skill}
              label={skill}
              trailingIcon="close"
              accessibilityLabel={t('resume.skills.remove', { skill })}
              onPress={() => onChange(skills.filter((other) => other !== skill))}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        label={t('resume.skills.label')}
        placeholder={t('resume.skills.placeholder')}
        value={text}
        error={getError()}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={addSkills}
        onBlur={addSkills}
        trailing={<IconButton icon="add" label={t('resume.skills.add')} onPress={addSkills} />}
      />
    </Section>
  );
}
