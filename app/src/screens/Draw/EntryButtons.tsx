import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useToast } from '../../components/Toast';
import { useEnterDraw } from '../../features/draws/entryMutations';
import { EntryNote } from '../../features/draws/EntryNote';
import type { DrawWithEntry } from '../../features/draws/useDraws';
import { useIsOnline } from '../../libs/network';
import { useMember } from '../../services/useMember';
import { ButtonPair } from './ButtonPair';

function EnterButton({ draw, entry }: DrawWithEntry): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const enterDraw = useEnterDraw(draw.id);

  if (entry) {
    const message = t('draws.enteredToast', { ticketCode: entry.ticketCode });
    return (
      <Button
        variant="success"
        icon="checkmark-circle"
        label={t('draws.entered')}
        onPress={() => toast.show({ message })}
      />
    );
  }
  return (
    <Button
      variant={draw.contest ? 'outline' : 'brand'}
      label={t('draws.enter')}
      isDisabled={!isOnline}
      isBusy={enterDraw.isPending}
      onPress={() => enterDraw.mutate({})}
    />
  );
}

/** The actions of an open draw. */
export function EntryButtons({ draw, entry }: DrawWithEntry): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();

  if (!member) {
    return (
      <Button
        variant="brand"
        label={t('draws.joinToEnter')}
        onPress={() => navigation.navigate('Authentication', { intent: 'signUp' })}
      />
    );
  }
  return (
    <>
      {!entry && <EntryNote draw={draw} usesHouseBasket={draw.contest !== null} />}
      {draw.contest ? (
        <ButtonPair>
          <Button
            variant={entry ? 'outline' : 'brand'}
            label={entry ? t('draws.editBasket') : t('draws.fillBasket')}
            onPress={() => navigation.navigate('BasketPicker', { drawId: draw.id })}
          />
          <EnterButton draw={draw} entry={entry} />
        </ButtonPair>
      ) : (
        <EnterButton draw={draw} entry={entry} />
      )}
    </>
  );
}
