import { formatNumber } from '@punnet/domain/format';
import { type OfficeMember, officeMemberActionRoutes as routes } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { NumberInput } from 'react-admin';

import { useSession } from '../../api/session';
import { RewardInputs } from '../gifts/RewardInputs';
import { MemberActionButton } from './MemberActionButton';

export function MemberActions({ member }: { member: OfficeMember }): ReactNode {
  const { pointsPerVoucher } = useSession().chain;
  const { id: memberId, firstName, card } = member;
  return (
    <>
      <MemberActionButton
        memberId={memberId}
        route={routes.adjustPoints}
        label="Adjust points"
        description={`The balance is ${formatNumber(card.points)}. Every ${formatNumber(pointsPerVoucher)} points become a voucher at once.`}
        reasonHint={`${firstName} reads this in the app’s points history.`}
        successMessage="Points adjusted"
      >
        <NumberInput
          source="points"
          label="Points"
          helperText="50 adds points, and -50 removes them."
        />
      </MemberActionButton>
      <MemberActionButton
        memberId={memberId}
        route={routes.giveReward}
        label="Give a reward"
        description={`It shows in ${firstName}’s app at once, and can’t be taken back.`}
        defaultValues={{ kind: 'voucher', valueCents: null, validityDays: 30 }}
        successMessage="Reward given"
      >
        <RewardInputs kindSource="kind" titleSource="title" />
      </MemberActionButton>
      <MemberActionButton
        memberId={memberId}
        route={routes.replaceCard}
        label="Replace card"
        description={`${firstName} gets an active card with a new number, and keeps every point, receipt and reward. The old QR code stops working, and every phone is signed out, so they must sign in again.`}
        successMessage="Card replaced"
      />
      {card.status === 'active' ? (
        <MemberActionButton
          memberId={memberId}
          route={routes.blockCard}
          label="Block card"
          description="Tills refuse the card until you unblock or replace it. Its points stay, but any prize not yet collected passes to a reserve for good."
          successMessage="Card blocked"
        />
      ) : (
        <MemberActionButton
          memberId={memberId}
          route={routes.unblockCard}
          label="Unblock card"
          description={`The card works again, with the same number, once ${firstName} opens it in the app.`}
          successMessage="Card unblocked"
        />
      )}
    </>
  );
}
