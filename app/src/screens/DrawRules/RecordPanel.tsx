import { buildPath } from '@punnet/domain/api';
import { type Draw, drawRoutes } from '@punnet/domain/draws';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useApiUrl } from '../../libs/network';
import { useServices } from '../../services/runtime';

export function RecordPanel({ draw }: { draw: Draw }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const toast = useToast();
  const recordUrl = useApiUrl() + buildPath(drawRoutes.getDrawRecord, { id: draw.id });

  return (
    <Panel>
      <Text role="heading" variant="heading">
        {t('draws.rules.recordTitle')}
      </Text>
      <Text variant="smallStrong">{t('draws.rules.seedHash')}</Text>
      <Text selectable variant="small" color="muted">
        {draw.seedHash ?? t('draws.rules.publishedAtOpening')}
      </Text>
      <Text variant="smallStrong">{t('draws.rules.seed')}</Text>
      <Text selectable variant="small" color="muted">
        {draw.seed ?? t('draws.rules.publishedAfterDraw')}
      </Text>
      {draw.status === 'drawn' && (
        <Button
          variant="outline"
          isCompact
          icon="share-outline"
          label={t('draws.rules.shareRecord')}
          onPress={() => void sharing.shareText(recordUrl).catch(toast.showError)}
        />
      )}
    </Panel>
  );
}
