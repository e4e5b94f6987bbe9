import type { Report } from '@spotlit/common/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';

import { AnswerCard } from './AnswerCard';
import { AnswerPlayer } from './AnswerPlayer';

/** The player, with a chip per recorded answer, then the feedback on every answer. */
export function AnswersSection({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const recordings = report.answers.flatMap(({ index, content }) =>
    content?.videoUrl ? [{ index, question: content.question, url: content.videoUrl }] : [],
  );
  const firstVisibleIndex = report.answers.find(({ content }) => content)?.index ?? 0;
  const [selectedIndex, setSelectedIndex] = useState(firstVisibleIndex);
  const [expandedIndexes, setExpandedIndexes] = useState([firstVisibleIndex]);
  const recording = recordings.find(({ index }) => index === selectedIndex) ?? recordings[0];

  function selectRecording(index: number): void {
    setSelectedIndex(index);
    setExpandedIndexes([index]);
  }

  function toggleAnswer(index: number): void {
    setExpandedIndexes((indexes) =>
      indexes.includes(index) ? indexes.filter((other) => other !== index) : [...indexes, index],
    );
  }

  return (
    <>
      {recording && (
        <Section title={t('reports.player.title')}>
          <ChipGroup
            scrollable
            options={recordings.map(({ index }) => ({
              value: index,
              label: t('reports.questionChip', { number: index + 1 }),
            }))}
            selected={recording.index}
            onSelect={selectRecording}
          />
          <AnswerPlayer {...recording} />
        </Section>
      )}
      <Section title={t('reports.answers')}>
        {report.answers.map((answer) => (
          <AnswerCard
            key={answer.id}
            answer={answer}
            report={report}
            isExpanded={expandedIndexes.includes(answer.index)}
            onToggle={() => toggleAnswer(answer.index)}
          />
        ))}
      </Section>
    </>
  );
}
