import MemberCardDrawing from '@punnet/brand/drawings/member-card.svg';
import type { Member } from '@punnet/domain/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { Toolbar } from '../../components/Toolbar';
import { useMember } from '../../services/useMember';
import { MembersOnly } from './MembersOnly';

interface AccountScreenProps {
  title: string;
  children: (member: Member) => ReactNode;
}

/** A screen about the member's account. It offers to sign in if the session ends meanwhile. */
export function AccountScreen({ title, children }: AccountScreenProps): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  return (
    <Screen toolbar={<Toolbar title={title} />}>
      <MembersOnly
        drawing={MemberCardDrawing}
        title={t('profile.joinTitle')}
        message={t('profile.joinMessage')}
      >
        {member && children(member)}
      </MembersOnly>
    </Screen>
  );
}
