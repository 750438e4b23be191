import { formatCardNumber } from '@punnet/domain/card';
import { tillRoutes } from '@punnet/domain/till';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { DEMO_STORE_CODE, getDemoId } from '../../demo/demoIds';
import { createTillClient } from '../clients';
import { Panel } from '../Panel';
import type { Phone } from '../PhoneFrame';
import { readQrCode } from './readQrCode';

export function TillPanel({ phone }: { phone: Phone }): ReactNode {
  const scan = useMutation({
    async mutationFn() {
      const till = await createTillClient(getDemoId('store', DEMO_STORE_CODE));
      return till.call(tillRoutes.validateCard, {
        body: { token: await readQrCode(phone.window.document) },
      });
    },
  });

  return (
    <Panel title="Till" error={scan.error}>
      <button className="primary" onClick={() => scan.mutate()}>
        Scan the code on screen
      </button>
      {scan.data && (
        <p role="status" className="success">
          Accepted: {scan.data.firstName}, card {formatCardNumber(scan.data.cardNumber)},{' '}
          {scan.data.points} points
        </p>
      )}
    </Panel>
  );
}
