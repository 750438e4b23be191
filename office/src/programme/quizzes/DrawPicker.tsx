import { Alert, Button } from '@mui/material';
import { formatInstant } from '@punnet/domain/format';
import { type OfficeQuiz, officeQuizRoutes, type QuizDraw } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { SelectInput, useRecordContext } from 'react-admin';
import { Link } from 'react-router-dom';

import { useRouteQuery } from '../../api/hooks';
import { useSession } from '../../api/session';
import { LoadState } from '../../components/LoadState';

export function DrawPicker(): ReactNode {
  const { timeZone } = useSession().chain;
  const quiz = useRecordContext<OfficeQuiz>();
  const { data, error, isFetchedAfterMount } = useRouteQuery(officeQuizRoutes.listAvailableDraws);
  // A cached list could make a draw that has since got a quiz the default.
  if (!data || !isFetchedAfterMount) {
    return <LoadState error={error} />;
  }

  const draws = quiz ? [{ ...quiz, id: quiz.drawId }, ...data.items] : data.items;
  if (draws.length === 0) {
    const action = (
      <Button component={Link} to="/draws/create" color="inherit">
        New draw
      </Button>
    );
    return (
      <Alert severity="warning" action={action} sx={{ mb: 2 }}>
        A quiz needs a weekly draw of its own. Schedule one first.
      </Alert>
    );
  }
  return (
    <SelectInput
      source="drawId"
      label="Weekly draw"
      choices={draws}
      defaultValue={draws[0]?.id}
      optionText={({ prize, closesAt }: QuizDraw) =>
        `${prize}, closing ${formatInstant(closesAt, 'weekdayDayMonth', timeZone)}`
      }
      translateChoice={false}
      helperText="The quiz opens and closes with it."
    />
  );
}
