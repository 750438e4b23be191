import type { Member } from '@punnet/domain/members';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { DownloadDataRow } from '../../features/account/DownloadDataRow';
import { useStores } from '../../features/stores/useStores';
import type { ScreenProps } from '../../libs/routes';
import { useRuntime } from '../../services/runtime';
import { useChain } from '../../services/useChain';
import { useMember } from '../../services/useMember';
import { AppearanceRow } from './AppearanceRow';
import { NotificationSettings } from './NotificationSettings';
import { GuestHeader, MemberHeader } from './ProfileHeaders';
import { SettingRow, SettingsSection } from './SettingsLayout';

function FavouriteStoreRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStores().data?.find(({ id }) => id === member.favouriteStoreId);
  return (
    <ListRow
      icon="storefront-outline"
      title={t('profile.favouriteStore')}
      value={member.favouriteStoreId ? store?.name : t('profile.noFavouriteStore')}
      onPress={() => navigation.navigate('StorePicker')}
    />
  );
}

function MemberFooter({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { formatInstant } = useChain();
  return (
    <>
      <Button
        variant="outline"
        label={t('profile.signOut')}
        onPress={() => void session.signOut()}
      />
      <Text variant="small" color="muted" align="center">
        {t('profile.memberSince', { date: formatInstant(member.createdAt, 'monthYear') })}
      </Text>
    </>
  );
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const member = useMember();

  return (
    <Screen toolbar={<Toolbar title={t('profile.title')} />}>
      {/* The key scrolls back to the top after signing in or out. */}
      <ScrollBody key={member?.id}>
        {member ? <MemberHeader member={member} /> : <GuestHeader />}

        <SettingsSection title={t('stores.title')}>
          {member && <FavouriteStoreRow member={member} />}
          <ListRow
            icon="location-outline"
            title={t('profile.findStore')}
            onPress={() => navigation.navigate('Stores')}
          />
        </SettingsSection>

        {member && <NotificationSettings member={member} />}

        <SettingsSection title={t('profile.phone')}>
          <AppearanceRow />
          <SettingRow
            icon="language-outline"
            title={t('profile.language')}
            detail={t('profile.languageDetail')}
          />
        </SettingsSection>

        <SettingsSection title={t('profile.privacy')}>
          <ListRow
            icon="document-text-outline"
            title={t('legal.rulesTitle')}
            onPress={() => navigation.navigate('Rules')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('legal.privacyTitle')}
            onPress={() => navigation.navigate('PrivacyNotice')}
          />
          {member && (
            <>
              <DownloadDataRow />
              <ListRow
                icon="trash-outline"
                color="bad"
                title={t('profile.deletion.action')}
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            </>
          )}
        </SettingsSection>

        {member && <MemberFooter member={member} />}
      </ScrollBody>
    </Screen>
  );
}
