import { addSkills, MAX_SKILL_COUNT } from '@spotlit/common/poolSkills';
import { useResume } from '@spotlit/common/queries/resumes';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Column } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { FormTextField } from '@/components/ui/TextField';

export interface SkillsValues {
  skills: string[];
  /** Typed but not yet added. */
  pendingSkill: string;
}

export function SkillsField(): ReactElement {
  const { t } = useTranslation();
  const { values, setValues, setFieldValue } = useFormikContext<SkillsValues>();
  const { skills, pendingSkill } = values;
  const resumeSkills = useResume().data?.sections.skills ?? [];
  const skillsWithResume = addSkills(skills, resumeSkills.join());
  const resumeSkillCount = skillsWithResume.length - skills.length;

  function addPendingSkill(): void {
    void setValues({ ...values, skills: addSkills(skills, pendingSkill), pendingSkill: '' });
  }

  function removeSkill(removedSkill: string): void {
    const remainingSkills = skills.filter((skill) => skill !== removedSkill);
    void setFieldValue('skills', remainingSkills);
  }

  return (
    <Column gap="xs">
      <FormTextField
        name="pendingSkill"
        label={t('pool.form.skills')}
        placeholder={t('pool.form.skillPlaceholder')}
        hint={t('pool.form.skillsHint', { max: MAX_SKILL_COUNT })}
        editable={skills.length < MAX_SKILL_COUNT}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={addPendingSkill}
        trailing={
          pendingSkill.trim() !== '' && (
            <IconButton
              icon="add-circle"
              color="brand"
              label={t('pool.form.addSkill')}
              onPress={addPendingSkill}
            />
          )
        }
      />
      <ChipRow>
        {skills.map((skill) => (
          <Chip
            key={skill}
            label={skill}
            trailingIcon="close"
            accessibilityLabel={t('pool.form.removeSkill', { skill })}
            onPress={() => removeSkill(skill)}
          />
        ))}
        {resumeSkillCount > 0 && (
          <Chip
            icon="document-text-outline"
            label={t('pool.form.resumeSkills', { count: resumeSkillCount })}
            onPress={() => void setFieldValue('skills', skillsWithResume)}
          />
        )}
      </ChipRow>
    </Column>
  );
}
