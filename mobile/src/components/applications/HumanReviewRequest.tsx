import type { OwnApplication } from '@spotlit/common/api';
import { useRequestHumanReview } from '@spotlit/common/queries/applications';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDraft } from '@/hooks/useDraft';
import { getErrorMessage } from '@/i18n/getErrorMessage';

const MAX_REASON_LENGTH = 500;

function RequestForm({ application, onSent }: { application: OwnApplication; onSent: () => void }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useRequestHumanReview();
  const {
    draft: reason = '',
    saveDraft,
    clearDraft,
  } = useDraft<string>(`review-request:${application.id}`);

  function sendRequest(): void {
    mutate(
      { path: { applicationId: application.id }, body: { reason } },
      {
        onSuccess: () => {
          clearDraft();
          onSent();
        },
      },
    );
  }

  return (
    <>
      <Text variant="small" color="secondary">
        {t('applications.own.requestReviewMessage', { company: application.company.name })}
      </Text>
      <TextField
        label={t('applications.own.reason')}
        placeholder={t('applications.own.reasonPlaceholder')}
        multiline
        maxLength={MAX_REASON_LENGTH}
        value={reason}
        error={error ? getErrorMessage(error) : undefined}
        onChangeText={saveDraft}
      />
      <Button title={t('applications.own.send')} loading={isPending} onPress={sendRequest} />
    </>
  );
}

export function HumanReviewRequest({ application }: { application: OwnApplication }): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <>
      {application.reviewRequestedAt === null && (
        <ListRow
          icon="hand-left"
          tone="info"
          title={t('applications.own.requestReview')}
          subtitle={t('applications.own.requestReviewHint')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <Sheet
        visible={isSheetVisible}
        title={t('applications.own.requestReview')}
        onClose={closeSheet}
      >
        <RequestForm application={application} onSent={closeSheet} />
      </Sheet>
    </>
  );
}
