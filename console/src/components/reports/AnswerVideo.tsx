import { resolveApiUrl } from '@spotlit/common/api/client';
import { invalidateTopics } from '@spotlit/common/api/queryClient';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

interface AnswerVideoProps {
  label: string;
  videoUrl: string;
  thumbnailUrl: string | null;
}

export function AnswerVideo({ label, videoUrl, thumbnailUrl }: AnswerVideoProps): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  // A refetch can sign the URL anew, which must not restart a video that has begun.
  const [startedUrl, setStartedUrl] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);

  async function retryPlayback(): Promise<void> {
    await invalidateTopics(queryClient, ['reports', 'downloads']);
    setStartedUrl(undefined);
    setHasFailed(false);
  }

  return (
    <div className="flex aspect-square w-[42%] shrink-0 flex-col items-center justify-center gap-3 overflow-hidden rounded-card border border-line bg-background print:hidden">
      {hasFailed ? (
        <>
          <p className="px-4 text-center text-muted">{t('reports.player.failed')}</p>
          <Button size="small" onClick={retryPlayback}>
            {t('common.retry')}
          </Button>
        </>
      ) : (
        <video
          controls
          controlsList="nodownload"
          preload="metadata"
          aria-label={label}
          src={resolveApiUrl(startedUrl ?? videoUrl)}
          poster={thumbnailUrl ? resolveApiUrl(thumbnailUrl) : undefined}
          onPlay={() => setStartedUrl(startedUrl ?? videoUrl)}
          onError={() => setHasFailed(true)}
          className="size-full"
        />
      )}
    </div>
  );
}
