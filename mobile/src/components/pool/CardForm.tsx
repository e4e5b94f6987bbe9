import type { PoolProfile, PoolReportOption } from '@spotlit/common/api';
import { addSkills } from '@spotlit/common/poolSkills';
import { useJoinPool, useUpdatePoolProfile } from '@spotlit/common/queries/pool';
import { router } from 'expo-router';
import { Formik, type FormikErrors } from 'formik';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { boolean, object, string } from 'yup';

import { Button } from '@/components/ui/Button';
import { FormDraft } from '@/components/ui/FormDraft';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { useDraft } from '@/hooks/useDraft';

import { CardFormFields, type CardFormValues } from './CardFormFields';

interface CardFormProps {
  profile: PoolProfile;
  /** Newest first. */
  reports: PoolReportOption[];
  /** Preselects this report. */
  initialReportId?: string;
}

/** Joins the pool, or edits the card of a member. */
export function CardForm({ profile, reports, initialReportId }: CardFormProps): ReactElement {
  const { t } = useTranslation();
  // Joining changes the status while this screen is still closing.
  const [isJoining] = useState(profile.status === 'out');
  const joinPool = useJoinPool();
  const updateProfile = useUpdatePoolProfile();
  const { draft, saveDraft, clearDraft } = useDraft<CardFormValues>('poolCard');
  const scrollRef = useRef<ScrollView>(null);

  const { cityCode, experienceYears, headline, skills } = profile;
  const storedValues = { cityCode: cityCode ?? '', experienceYears, headline, skills };
  // A draft restores neither the report nor the consent: each is chosen on this screen.
  const initialValues: CardFormValues = {
    ...(draft ?? { ...storedValues, pendingSkill: '' }),
    reportId: initialReportId ?? null,
    hasConsented: !isJoining,
  };

  function getSelectedReport({ reportId }: CardFormValues): PoolReportOption | null {
    return reports.find(({ id }) => id === reportId) ?? profile.pinnedReport ?? reports[0] ?? null;
  }

  async function saveCard(values: CardFormValues): Promise<void> {
    const body = {
      cityCode: values.cityCode,
      experienceYears: values.experienceYears,
      headline: values.headline,
      skills: addSkills(values.skills, values.pendingSkill),
      reportId: getSelectedReport(values)?.id ?? null,
    };
    await (isJoining ? joinPool : updateProfile).mutateAsync({ body });
    clearDraft();
    showToast(t(isJoining ? 'pool.form.joined' : 'common.saved'));
    router.dismissTo('/pool');
  }

  function scrollToError(errors: FormikErrors<CardFormValues>): void {
    if (errors.cityCode) scrollRef.current?.scrollTo({ y: 0 });
    else if (errors.hasConsented) scrollRef.current?.scrollToEnd();
  }

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={object({
        cityCode: string().required(t('pool.form.cityRequired')),
        hasConsented: boolean().isTrue(t('pool.consent.required')),
      })}
      onSubmit={saveCard}
    >
      {({ values, submitForm, validateForm }) => (
        <Screen
          scrollRef={scrollRef}
          header={<Header title={t(isJoining ? 'pool.form.joinTitle' : 'pool.form.editTitle')} />}
          footer={
            <Button
              title={t(isJoining ? 'pool.form.join' : 'common.save')}
              onPress={() => submitForm().then(validateForm).then(scrollToError)}
            />
          }
        >
          <FormDraft onChange={saveDraft} />
          <CardFormFields
            profile={profile}
            reports={reports}
            selectedReport={getSelectedReport(values)}
          />
        </Screen>
      )}
    </Formik>
  );
}
