import { useTeam } from '@spotlit/common/queries/team';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JoinRequestCard } from '@/components/company/JoinRequestCard';
import { LeaveCompanyButton } from '@/components/company/LeaveCompanyButton';
import { MemberRow } from '@/components/company/MemberRow';
import { SeatForm } from '@/components/company/SeatForm';
import { SeatRow } from '@/components/company/SeatRow';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useCurrentUser } from '@/stores/session';

export default function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useTeam();
  const isAdmin = useCurrentUser().role === 'employer_admin';
  const [isAdding, setIsAdding] = useState(false);
  const subtitle =
    query.data && t('company.team.memberCount', { count: query.data.members.length });

  return (
    <Screen
      header={<Header title={t('company.team.title')} subtitle={subtitle} />}
      footer={
        isAdmin && (
          <Button
            title={t('company.team.addSeat')}
            icon="person-add"
            onPress={() => setIsAdding(true)}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {({ members, seats, joinRequests }) => (
          <>
            {joinRequests.length > 0 && (
              <Section title={t('company.team.requests')}>
                {joinRequests.map((request) => (
                  <JoinRequestCard key={request.id} request={request} />
                ))}
              </Section>
            )}
            <Section
              title={t('company.team.members')}
              description={isAdmin ? undefined : t('company.team.adminsOnly')}
            >
              <RowGroup>
                {members.map((member) => (
                  <MemberRow key={member.id} member={member} />
                ))}
              </RowGroup>
            </Section>
            {seats.length > 0 && (
              <Section
                title={t('company.team.seats')}
                description={t('company.team.seatsDescription')}
              >
                <RowGroup>
                  {seats.map((seat) => (
                    <SeatRow key={seat.id} seat={seat} />
                  ))}
                </RowGroup>
              </Section>
            )}
            <LeaveCompanyButton />
          </>
        )}
      </QueryState>
      <Sheet
        visible={isAdding}
        title={t('company.team.addSeat')}
        onClose={() => setIsAdding(false)}
      >
        <SeatForm onAdded={() => setIsAdding(false)} />
      </Sheet>
    </Screen>
  );
}
