import { type Member, memberUpdateSchema } from '@punnet/domain/members';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { FieldError } from '../../components/FieldError';
import { Footer, ScrollBody } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { AccountScreen } from '../../features/account/AccountScreen';
import { MemberFields } from '../../features/account/MemberFields';
import { useUpdateMember } from '../../features/account/useUpdateMember';
import { useForm } from '../../libs/useForm';
import { DiscardChangesGuard } from './DiscardChangesGuard';

function ProfileForm({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const updateMember = useUpdateMember();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    schema: memberUpdateSchema,
    initialValues: { firstName: member.firstName, postcode: member.postcode ?? '' },
    async onSubmit(update) {
      await updateMember.mutateAsync(update);
      toast.show({ message: t('profile.saved') });
      setIsSaved(true);
    },
  });

  // In an effect, so that the guard is already off.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <>
      <ScrollBody>
        <Fact icon="mail-outline" label={t('account.email')} value={member.email} isSingleLine />
        <MemberFields
          firstName={form.getFieldProps('firstName')}
          postcode={form.getFieldProps('postcode')}
        />
      </ScrollBody>
      <Footer>
        <FieldError message={form.submitError} />
        <Button label={t('profile.save')} isBusy={form.isSubmitting} onPress={form.submit} />
      </Footer>
      <DiscardChangesGuard isDirty={form.isDirty && !isSaved} />
    </>
  );
}

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <AccountScreen title={t('profile.edit')}>
      {member => <ProfileForm member={member} />}
    </AccountScreen>
  );
}
