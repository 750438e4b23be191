import { spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useListState, useListStore } from '../../features/list/ListProvider';
import { getErrorMessage } from '../../libs/apiError';
import { useIsOnline } from '../../libs/network';
import { useAnnouncement } from '../../libs/useAnnouncement';

interface ActionNoticeProps {
  message: string;
  actionLabel: string;
  onPress: () => Promise<void>;
}

function ActionNotice({ message, actionLabel, onPress }: ActionNoticeProps): ReactNode {
  useAnnouncement(message);
  return (
    <Panel tint="peach" style={styles.notice}>
      <Text role="alert" variant="label">
        {message}
      </Text>
      <Button variant="outline" isCompact label={actionLabel} onPress={() => void onPress()} />
    </Panel>
  );
}

export function ListNotices(): ReactNode {
  const { t } = useTranslation();
  const { save, sync, dismissDamageNotice } = useListStore();
  const isOnline = useIsOnline();
  const { hasSaveFailed, hasDamageNotice, syncError, pending } = useListState(state => state);

  if (hasSaveFailed) {
    return (
      <ActionNotice message={t('list.saveFailed')} actionLabel={t('common.retry')} onPress={save} />
    );
  }
  if (hasDamageNotice) {
    return (
      <ActionNotice
        message={t('list.damageNotice')}
        actionLabel={t('list.dismiss')}
        onPress={dismissDamageNotice}
      />
    );
  }
  if (syncError && isOnline) {
    const message = pending.length > 0 ? t('list.syncFailed') : getErrorMessage(syncError, t);
    return <ActionNotice message={message} actionLabel={t('common.retry')} onPress={sync} />;
  }
  return null;
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, marginHorizontal: spacing.gutter, marginTop: spacing.sm },
});
