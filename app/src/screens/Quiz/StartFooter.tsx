import type { Quiz } from '@punnet/domain/quiz';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Footer } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCard } from '../../features/card/CardProvider';
import { getErrorMessage } from '../../libs/apiError';
import { useIsOnline } from '../../libs/network';
import { useMember } from '../../services/useMember';
import { useStartAttempt } from './attemptMutations';

function useDisabledReason(): string | undefined {
  const { t } = useTranslation();
  const { card } = useCard();
  const isOnline = useIsOnline();
  if (card?.status === 'blocked') {
    return t('quiz.intro.cardBlocked');
  }
  return isOnline ? undefined : t('quiz.intro.offline');
}

export function StartFooter({ quiz }: { quiz: Quiz }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const disabledReason = useDisabledReason();
  const { mutate: startAttempt, isPending, error } = useStartAttempt(quiz.id);

  if (!member) {
    return (
      <Footer>
        <Button
          variant="brand"
          label={t('quiz.intro.join')}
          onPress={() => navigation.navigate('Authentication', { intent: 'signUp' })}
        />
      </Footer>
    );
  }
  return (
    <Footer>
      {error && <FieldError message={getErrorMessage(error, t)} />}
      <Text variant="small" color="muted" align="center">
        {disabledReason ?? t('quiz.intro.acceptRules', { age: quiz.draw.minimumAge })}
      </Text>
      <Button
        variant="brand"
        label={t('quiz.intro.start')}
        isDisabled={disabledReason !== undefined}
        isBusy={isPending}
        onPress={startAttempt}
      />
    </Footer>
  );
}
