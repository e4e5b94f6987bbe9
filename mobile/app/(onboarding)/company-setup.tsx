import type { CompanySetup } from '@spotlit/common/api';
import { isApiError } from '@spotlit/common/api/errors';
import { useCreateCompany } from '@spotlit/common/queries/accounts';
import { useJoinOptions } from '@spotlit/common/queries/team';
import { spacing } from '@spotlit/common/tokens';
import { Formik } from 'formik';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { object, string } from 'yup';

import { SignOutButton } from '@/components/auth/SignOutButton';
import { ClaimNotices } from '@/components/company/ClaimNotices';
import { buildCompanyRules, CompanyFields } from '@/components/company/CompanyFields';
import { CreditCodeField } from '@/components/company/CreditCodeField';
import { SeatOfferCard } from '@/components/company/SeatOfferCard';
import { TakenCodeActions } from '@/components/company/TakenCodeActions';
import { Button } from '@/components/ui/Button';
import { FormDraft } from '@/components/ui/FormDraft';
import { Intro } from '@/components/ui/Intro';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useDraft } from '@/hooks/useDraft';
import { getErrorMessage } from '@/i18n/getErrorMessage';

type SetupValues = Record<keyof CompanySetup, string>;

const EMPTY_VALUES: SetupValues = { name: '', industry: '', size: '', creditCode: '' };

export default function CompanySetupScreen(): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const { data: options, refetch } = useJoinOptions();
  const createCompany = useCreateCompany();
  const { draft, saveDraft, clearDraft } = useDraft<SetupValues>('companySetup');
  const offers = options?.seats ?? [];
  const hasOffers = offers.length > 0;

  // The error and its actions render below the last field.
  useEffect(() => {
    if (!isCreditCodeError(createCompany.error)) return;
    const frameId = requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    return () => cancelAnimationFrame(frameId);
  }, [createCompany.error]);

  async function submitSetup(values: SetupValues): Promise<void> {
    try {
      await createCompany.mutateAsync({ body: values as CompanySetup });
      clearDraft();
    } catch (error) {
      if (!isCreditCodeError(error)) throw error;
    }
  }

  return (
    <Formik
      initialValues={draft ?? EMPTY_VALUES}
      validationSchema={object({
        ...buildCompanyRules(t('common.required')),
        creditCode: string().trim().required(t('common.required')),
      })}
      onSubmit={submitSetup}
    >
      {({ values: { creditCode }, submitForm }) => {
        const error =
          createCompany.variables?.body.creditCode === creditCode ? createCompany.error : null;
        const submitButton = (
          <Button
            title={t('company.setup.submit')}
            variant={hasOffers ? 'secondary' : 'primary'}
            loading={createCompany.isSuccess}
            onPress={submitForm}
          />
        );
        return (
          <Screen
            glow
            scrollRef={scrollRef}
            contentStyle={styles.content}
            footer={!hasOffers && submitButton}
            onRefresh={refetch}
          >
            <FormDraft onChange={saveDraft} />
            <Intro
              title={t(hasOffers ? 'company.setup.offerTitle' : 'company.setup.title')}
              description={t(
                hasOffers ? 'company.setup.offerDescription' : 'company.setup.description',
              )}
            />
            {offers.map((offer) => (
              <SeatOfferCard key={offer.id} offer={offer} />
            ))}
            {options && <ClaimNotices {...options} />}
            {hasOffers && <Section title={t('company.setup.ownCompany')} />}
            <CompanyFields>
              <CreditCodeField
                serverError={isCreditCodeError(error) ? getErrorMessage(error) : undefined}
              />
            </CompanyFields>
            {isApiError(error, 'credit_code_taken') && (
              <TakenCodeActions
                creditCode={creditCode}
                onClaimSent={() => scrollRef.current?.scrollTo({ y: 0 })}
              />
            )}
            {hasOffers && submitButton}
            <SignOutButton />
          </Screen>
        );
      }}
    </Formik>
  );
}

function isCreditCodeError(error: unknown): boolean {
  return isApiError(error) && error.code.startsWith('credit_code_');
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.section },
});
