import type { Member } from '@punnet/domain/members';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { useToast } from '../../components/Toast';
import { useUpdateMember } from '../../features/account/useUpdateMember';
import { SettingsSection, SwitchRow } from './SettingsLayout';

interface MemberSwitchProps {
  member: Member;
  field: 'marketingConsent' | 'notifyOffers' | 'notifyDraws' | 'notifyRewards';
  icon: IconName;
  /** Replaces the field's usual description. */
  detail?: string;
}

/** Shows the new value while it is being saved, and the saved one again if that fails. */
function MemberSwitch({ member, field, icon, detail }: MemberSwitchProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutateAsync } = useUpdateMember();
  // Set in the event itself: a native switch snaps back unless its value follows at once.
  const [pendingValue, setPendingValue] = useState<boolean>();

  function saveValue(value: boolean): void {
    setPendingValue(value);
    // Unlike an `onError` option, the rejection also arrives after the screen has closed.
    mutateAsync({ [field]: value }, { onSettled: () => setPendingValue(undefined) }).catch(
      (error: unknown) => toast.showError(error, () => saveValue(value)),
    );
  }

  return (
    <SwitchRow
      icon={icon}
      title={t(`profile.${field}`)}
      detail={detail ?? t(`profile.${field}Detail`)}
      value={pendingValue ?? member[field]}
      onChange={saveValue}
    />
  );
}

export function NotificationSettings({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const isConsentMissing = member.notifyOffers && !member.marketingConsent;
  return (
    <SettingsSection title={t('profile.notifications')}>
      <MemberSwitch
        member={member}
        field="notifyOffers"
        icon="pricetags-outline"
        detail={isConsentMissing ? t('profile.notifyOffersWithoutConsent') : undefined}
      />
      <MemberSwitch member={member} field="notifyDraws" icon="trophy-outline" />
      <MemberSwitch member={member} field="notifyRewards" icon="gift-outline" />
      <MemberSwitch member={member} field="marketingConsent" icon="mail-outline" />
    </SettingsSection>
  );
}
