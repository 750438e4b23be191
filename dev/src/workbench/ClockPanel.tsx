import {
  addDays,
  DAY_MS,
  getInstantAt,
  getLocalDate,
  getWeekStart,
  HOUR_MS,
} from '@punnet/domain/calendar';
import { formatInstant } from '@punnet/domain/format';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { controlRoutes } from '../controlRoutes';
import { resumeApp, type SimulatedDevice } from '../device/simulatedDevice';
import { controlClient, useChainSettings } from './clients';
import { Panel } from './Panel';
import { useDeviceTime } from './useDeviceTime';

export function ClockPanel({ device }: { device: SimulatedDevice }): ReactNode {
  const { timeZone } = useChainSettings();
  const now = useDeviceTime(device);
  const nextMonday = addDays(getWeekStart(getLocalDate(now, timeZone)), 7);
  const steps = {
    '+1 hour': HOUR_MS,
    '+1 day': DAY_MS,
    'Next Monday': getInstantAt(nextMonday, '00:00', timeZone).getTime() - now,
  };

  useEffect(() => {
    void controlClient
      .call(controlRoutes.getClock)
      .then(({ offsetMs }) => device.setState({ clockOffsetMs: offsetMs }));
  }, [device]);

  const advance = useMutation({
    mutationFn: (milliseconds: number) =>
      controlClient.call(controlRoutes.advanceClock, { body: { milliseconds } }),
    onSuccess: ({ offsetMs }) => resumeApp(device, { clockOffsetMs: offsetMs }),
  });

  return (
    <Panel title="Clock" error={advance.error}>
      <p className="figure">{formatInstant(now, 'weekdayDayMonthTime', timeZone)}</p>
      <div className="row">
        {Object.entries(steps).map(([label, milliseconds]) => (
          <button
            key={label}
            disabled={advance.isPending}
            onClick={() => advance.mutate(milliseconds)}
          >
            {label}
          </button>
        ))}
      </div>
      <p className="muted">
        Moves the server and the phone. <code>npm run dev -- --reset</code> returns to today.
      </p>
    </Panel>
  );
}
