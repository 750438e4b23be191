import './till.css';

import { getLocalDate } from '@punnet/domain/calendar';
import { formatMoney } from '@punnet/domain/format';
import { formatPointsChange } from '@punnet/domain/points';
import { tillRoutes } from '@punnet/domain/till';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import type { HttpClient } from '../../httpClient';
import { useChainSettings } from '../clients';
import { Panel } from '../Panel';
import type { Phone } from '../PhoneFrame';
import { useDeviceTime } from '../useDeviceTime';
import { connectDemoTill } from './demoTill';
import { readQrCode } from './readQrCode';
import { type PaidSale, paySale, refundSale, type Sale } from './sale';
import { SaleEditor } from './SaleEditor';

export function TillPanel({ phone }: { phone: Phone }): ReactNode {
  const { currency, timeZone } = useChainSettings();
  const today = getLocalDate(useDeviceTime(phone.device), timeZone);
  const [sale, setSale] = useState<Sale>();
  const [paidSale, setPaidSale] = useState<PaidSale>();

  const operation = useMutation({
    mutationFn: async (run: (till: HttpClient) => Promise<void>) => run(await connectDemoTill()),
  });

  async function scanCard(till: HttpClient): Promise<void> {
    const token = await readQrCode(phone.window.document);
    const scan = await till.call(tillRoutes.validateCard, { body: { token } });
    const rewards = scan.rewards.filter(reward => reward.isAutomatic);
    setSale({ scan, rewards, productLines: sale?.productLines ?? [] });
    setPaidSale(undefined);
  }

  function finishSale(result: PaidSale): void {
    setSale(undefined);
    setPaidSale(result);
  }

  return (
    <Panel title="Till" error={operation.error}>
      <fieldset className="till" disabled={operation.isPending}>
        <button className={sale ? undefined : 'primary'} onClick={() => operation.mutate(scanCard)}>
          Scan the code on screen
        </button>
        {sale && (
          <SaleEditor
            sale={sale}
            today={today}
            onChange={setSale}
            onCancel={() => setSale(undefined)}
            onPay={() => operation.mutate(till => paySale(till, sale).then(finishSale))}
          />
        )}
        {paidSale && (
          <p role="status" className="success">
            {paidSale.totalCents < 0 ? 'Refunded' : 'Paid'}{' '}
            {formatMoney(Math.abs(paidSale.totalCents), currency)}. Points:{' '}
            {formatPointsChange(paidSale.pointsEarned)}
          </p>
        )}
        {paidSale && paidSale.totalCents > 0 && (
          <button
            onClick={() => operation.mutate(till => refundSale(till, paidSale).then(finishSale))}
          >
            Refund this sale
          </button>
        )}
      </fieldset>
    </Panel>
  );
}
