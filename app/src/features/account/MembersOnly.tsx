import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { DrawingSource } from '../../components/Drawing';
import { EmptyState } from '../../components/EmptyState';
import { useMember } from '../../services/useMember';

export function JoinButtons(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Button
        label={t('account.createAccount')}
        onPress={() => navigation.navigate('Authentication', { intent: 'signUp' })}
      />
      <Button
        variant="outline"
        label={t('account.signIn')}
        onPress={() => navigation.navigate('Authentication', { intent: 'signIn' })}
      />
    </>
  );
}

interface MembersOnlyProps {
  drawing: DrawingSource;
  title: string;
  message: string;
  children: ReactNode;
}

/** Shows the children to a member, and what joining gives to a guest. */
export function MembersOnly({ children, ...invitation }: MembersOnlyProps): ReactNode {
  const member = useMember();
  if (member) {
    return children;
  }
  return (
    <EmptyState {...invitation}>
      <JoinButtons />
    </EmptyState>
  );
}
