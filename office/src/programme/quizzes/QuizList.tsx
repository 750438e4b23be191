import stopwatchUrl from '@punnet/brand/drawings/stopwatch.svg';
import type { OfficeQuiz } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { DataTable } from 'react-admin';

import { AddButton } from '../../components/AddButton';
import { ListPage } from '../../components/ListPage';
import { PictureLabel } from '../../components/PictureLabel';
import { RecordLink } from '../../components/RecordLink';
import { DateTime, Money } from '../../components/values';
import { DrawStatusTag } from '../draws/DrawStatusTag';

const Column = DataTable.Col<OfficeQuiz>;

export function QuizList(): ReactNode {
  return (
    <ListPage
      title="Quizzes"
      description="A quiz runs while its weekly draw is open, and a pass enters the member in that draw."
      actions={<AddButton label="New quiz" />}
      sort={{ field: 'closesAt', order: 'DESC' }}
      searchLabel="Search quizzes"
      empty={{
        drawingUrl: stopwatchUrl,
        title: 'No quizzes yet',
        message: 'Schedule a weekly draw, then write ten questions about your products for it.',
      }}
    >
      <DataTable>
        <Column
          source="title"
          label="Quiz"
          render={quiz => (
            <PictureLabel
              imageKey={quiz.imageKey}
              title={<RecordLink>{quiz.title}</RecordLink>}
              caption={quiz.prize}
            />
          )}
        />
        <Column
          source="opensAt"
          label="Opens"
          render={quiz => <DateTime instant={quiz.opensAt} />}
        />
        <Column
          source="closesAt"
          label="Closes"
          render={quiz => <DateTime instant={quiz.closesAt} />}
        />
        <Column
          label="Voucher"
          render={({ reward }) => (reward ? <Money cents={reward.valueCents} /> : 'None')}
        />
        <Column label="Status" render={quiz => <DrawStatusTag status={quiz.status} />} />
      </DataTable>
    </ListPage>
  );
}
