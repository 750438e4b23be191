import giftUrl from '@punnet/brand/drawings/gift.svg';
import { formatDate } from '@punnet/domain/format';
import {
  type CampaignStatus,
  getCampaignStatus,
  type OfficeGiftCampaign,
} from '@punnet/domain/office';
import type { ComponentProps, ReactNode } from 'react';
import { DataTable } from 'react-admin';

import { useSession } from '../../api/session';
import { AddButton } from '../../components/AddButton';
import { ListPage } from '../../components/ListPage';
import { PictureLabel } from '../../components/PictureLabel';
import { RecordLink } from '../../components/RecordLink';
import { Tag } from '../../components/Tag';
import { Money } from '../../components/values';
import { TRIGGER_LABELS } from './labels';

const Column = DataTable.Col<OfficeGiftCampaign>;

const STATUS_TAGS: Record<CampaignStatus, ComponentProps<typeof Tag>> = {
  scheduled: { label: 'Scheduled', tint: 'fish' },
  running: { label: 'Running', tint: 'produce' },
  paused: { label: 'Switched off', tint: 'peach' },
  ended: { label: 'Ended' },
};

function describeDates({ trigger, startsOn, endsOn }: OfficeGiftCampaign): string {
  const firstDay = formatDate(startsOn, 'dayMonthYear');
  if (trigger === 'date') {
    return firstDay;
  }
  return endsOn ? `${firstDay} to ${formatDate(endsOn, 'dayMonthYear')}` : `From ${firstDay}`;
}

export function CampaignList(): ReactNode {
  const { today } = useSession();
  return (
    <ListPage
      title="Gift campaigns"
      description="Rewards that arrive on members’ cards on their own."
      actions={<AddButton label="New gift campaign" />}
      sort={{ field: 'startsOn', order: 'DESC' }}
      searchLabel="Search campaigns"
      empty={{
        drawingUrl: giftUrl,
        title: 'No gift campaigns yet',
        message:
          'Thank members for a first purchase, mark their anniversary, or treat everyone on one day.',
      }}
    >
      <DataTable>
        <Column
          source="name"
          label="Campaign"
          render={campaign => (
            <PictureLabel
              imageKey={campaign.imageKey}
              title={<RecordLink>{campaign.name}</RecordLink>}
              caption={campaign.rewardTitle}
            />
          )}
        />
        <Column label="Occasion" render={campaign => TRIGGER_LABELS[campaign.trigger]} />
        <Column source="startsOn" label="Dates" render={describeDates} />
        <Column
          label="Value"
          render={({ valueCents }) => (valueCents ? <Money cents={valueCents} /> : 'Gift')}
        />
        <Column
          label="Status"
          render={campaign => <Tag {...STATUS_TAGS[getCampaignStatus(campaign, today)]} />}
        />
      </DataTable>
    </ListPage>
  );
}
