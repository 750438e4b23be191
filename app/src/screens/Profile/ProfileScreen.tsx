import MemberCardDrawing from '@punnet/brand/drawings/member-card.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollBody } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { MembersOnly } from '../../features/account/MembersOnly';
import type { ScreenProps } from '../../libs/routes';
import { useRuntime } from '../../services/runtime';
import { useMember } from '../../services/useMember';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const member = useMember();

  return (
    <Screen toolbar={<Toolbar title={t('profile.title')} />}>
      <MembersOnly
        drawing={MemberCardDrawing}
        title={t('profile.joinTitle')}
        message={t('profile.joinMessage')}
      >
        <ScrollBody>
          <Column>
            <Text variant="title">{member?.firstName}</Text>
            <Text color="muted">{member?.email}</Text>
          </Column>
          <Column>
            <ListRow
              icon="storefront-outline"
              title={t('profile.favouriteStore')}
              onPress={() => navigation.navigate('StorePicker')}
            />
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
          </Column>
          <Button
            variant="outline"
            label={t('profile.signOut')}
            onPress={() => void session.signOut()}
          />
        </ScrollBody>
      </MembersOnly>
    </Screen>
  );
}
