import { formatCardNumber } from '@punnet/domain/card';
import { formatMoney } from '@punnet/domain/format';
import { formatLineQuantity } from '@punnet/domain/receipts';
import type { TillLine } from '@punnet/domain/till';
import sumBy from 'lodash/sumBy.js';
import without from 'lodash/without.js';
import xor from 'lodash/xor.js';
import type { ReactNode } from 'react';

import { useChainSettings } from '../clients';
import { ProductForm } from './ProductForm';
import { priceSale, type Sale } from './sale';

interface SaleEditorProps {
  sale: Sale;
  today: string;
  onChange: (sale: Sale) => void;
  onCancel: () => void;
  onPay: () => void;
}

function SaleLine({ line, onRemove }: { line: TillLine; onRemove: () => void }): ReactNode {
  const { currency } = useChainSettings();
  return (
    <li>
      <div>
        {line.label}
        <p className="muted">
          {formatLineQuantity({ unit: null, unitCents: null, ...line }, currency)}
          {line.savedCents ? ` · member saves ${formatMoney(line.savedCents, currency)}` : ''}
        </p>
      </div>
      {line.code && (
        <button aria-label={`Remove ${line.label}`} onClick={onRemove}>
          ×
        </button>
      )}
      <strong>{formatMoney(line.amountCents, currency)}</strong>
    </li>
  );
}

export function SaleEditor({ sale, today, onChange, onCancel, onPay }: SaleEditorProps): ReactNode {
  const { currency } = useChainSettings();
  const { scan, productLines, rewards } = sale;
  const { lines, spentRewards } = priceSale(sale);

  return (
    <>
      <p role="status" className="success">
        Accepted: {scan.firstName}, card {formatCardNumber(scan.cardNumber)}, {scan.points} points
      </p>
      <ProductForm
        today={today}
        onAdd={line => onChange({ ...sale, productLines: [...productLines, line] })}
      />
      {scan.rewards.map(reward => (
        <label key={reward.id} className="till-reward">
          <input
            type="checkbox"
            checked={rewards.includes(reward)}
            onChange={() => onChange({ ...sale, rewards: xor(rewards, [reward]) })}
          />
          {reward.title}
          <span className="muted">
            {rewards.includes(reward) && !spentRewards.includes(reward)
              ? 'Applies once the total covers it'
              : reward.contents.join(', ')}
          </span>
        </label>
      ))}
      <ul className="till-lines">
        {lines.map((line, index) => (
          <SaleLine
            key={index}
            line={line}
            onRemove={() => onChange({ ...sale, productLines: without(productLines, line) })}
          />
        ))}
      </ul>
      <div className="row">
        <button onClick={onCancel}>Cancel the sale</button>
        <button className="primary" disabled={lines.length === 0} onClick={onPay}>
          Pay {formatMoney(sumBy(lines, 'amountCents'), currency)}
        </button>
      </div>
    </>
  );
}
