import type { CompanySummary, Interview, Language } from '@spotlit/common/api';
import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { MAX_ANSWER_SECONDS } from '@spotlit/common/interviews';
import { spacing } from '@spotlit/common/tokens';
import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useIsForeground } from '@/hooks/useIsForeground';

import { useRecordingPermissions } from '../useRecordingPermissions';
import { AiNotice } from './AiNotice';
import { DeviceCheck } from './DeviceCheck';
import { RecognizerNotice } from './RecognizerNotice';

const LANGUAGES = ['en', 'zh'] as const;

interface PrepFormProps {
  title: string;
  subtitle: string;
  company?: CompanySummary;
  defaultLanguage: Language;
  /** Shows or sets the number of questions. */
  questionCountRow: ReactNode;
  startInterview: (language: Language) => Promise<Interview>;
}

export function PrepForm({
  title,
  subtitle,
  company,
  defaultLanguage,
  questionCountRow,
  startInterview,
}: PrepFormProps): ReactElement {
  const { t } = useTranslation();
  const permissionState = useRecordingPermissions();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const [language, setLanguage] = useState(defaultLanguage);
  const [isStarting, setIsStarting] = useState(false);

  async function handleStart(): Promise<void> {
    // Releases the camera and the microphone before the Room needs them.
    setIsStarting(true);
    try {
      const { id } = await startInterview(language);
      router.replace(`/interviews/${id}`);
    } catch (error) {
      setIsStarting(false);
      throw error;
    }
  }

  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} />}
      contentStyle={styles.content}
      footer={
        <Button
          title={t('interview.prep.start')}
          disabled={!permissionState.isGranted || !isOnline}
          onPress={handleStart}
        />
      }
    >
      <DeviceCheck
        permissionState={permissionState}
        isActive={isFocused && isForeground && !isStarting}
      />
      <AiNotice company={company} />
      <RecognizerNotice language={language} />
      <Card variant="secondary">
        <Column gap="xs">
          {questionCountRow}
          <Text variant="small" color="muted">
            {t('interview.prep.limits', { minutes: MAX_ANSWER_SECONDS / 60 })}
          </Text>
        </Column>
        <SegmentedControl
          label={t('interview.prep.language')}
          options={LANGUAGES.map((value) => ({
            value,
            label: t(`interview.prep.languages.${value}`),
          }))}
          value={language}
          onChange={setLanguage}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.screen },
});
