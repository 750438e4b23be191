import { Alert, Button } from '@mui/material';
import { formatInstant } from '@punnet/domain/format';
import { type OfficeQuiz, officeQuizRoutes, type QuizDraw } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { SelectInput, useRecordContext } from 'react-admin';
import { useFormState } from 'react-hook-form';
import { Link } from 'react-router-dom';

import { useRouteQuery } from '../../api/hooks';
import { useSession } from '../../api/session';
import { LoadState } from '../../components/LoadState';

function NoDrawAlert(): ReactNode {
  const { isSubmitted } = useFormState();
  // In a new tab, so that the questions typed so far are kept. The list reloads on return.
  const action = (
    <Button component={Link} to="/draws/create" target="_blank" color="inherit">
      New draw
    </Button>
  );
  return (
    <Alert severity={isSubmitted ? 'error' : 'warning'} action={action} sx={{ mb: 2 }}>
      A quiz needs a weekly draw of its own. Schedule one first.
    </Alert>
  );
}

function describeDraw({ prize, status, closesAt }: QuizDraw, timeZone: string): string {
  const closingDate = formatInstant(closesAt, 'weekdayDayMonth', timeZone);
  return status === 'open'
    ? `${prize}, open now until ${closingDate}`
    : `${prize}, closing ${closingDate}`;
}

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
    return <NoDrawAlert />;
  }
  // A quiz for an open draw goes live as it is saved.
  const defaultDraw = draws.find(draw => draw.status === 'upcoming') ?? draws[0];
  return (
    <SelectInput
      source="drawId"
      label="Weekly draw"
      choices={draws}
      defaultValue={defaultDraw?.id}
      optionText={(draw: QuizDraw) => describeDraw(draw, timeZone)}
      translateChoice={false}
      helperText="The quiz opens and closes with it."
    />
  );
}
