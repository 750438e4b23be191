import { formatMoney } from '@punnet/domain/format';
import { isOfferValidOn } from '@punnet/domain/offers';
import { type Product, productRoutes } from '@punnet/domain/products';
import { type TillLine, tillRoutes } from '@punnet/domain/till';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { buildProductLine } from '../../demo/tillLines';
import { guestClient, useChainSettings } from '../clients';
import { connectDemoTill } from './demoTill';

interface ProductFormProps {
  today: string;
  onAdd: (line: TillLine) => void;
}

async function fetchPriceList(today: string): Promise<(Product & { memberPriceCents?: number })[]> {
  const till = await connectDemoTill();
  const products = await guestClient.call(productRoutes.listProducts, { query: {} });
  const memberPrices = await till.call(tillRoutes.listMemberPrices);
  const currentPrices = memberPrices.items.filter(price => isOfferValidOn(price, today));
  return products.items.map(product => ({
    ...product,
    memberPriceCents: currentPrices.find(price => price.code === product.code)?.priceCents,
  }));
}

export function ProductForm({ today, onAdd }: ProductFormProps): ReactNode {
  const { currency } = useChainSettings();
  const { data: products = [], error } = useQuery({
    queryKey: ['price-list', today],
    queryFn: () => fetchPriceList(today),
  });
  const [code, setCode] = useState<string>();
  const [quantityText, setQuantityText] = useState('1');
  const selected = products.find(product => product.code === code) ?? products[0];

  if (!selected) {
    return <p className="muted">{error?.message ?? 'Loading the price list…'}</p>;
  }
  return (
    <form
      className="till-form"
      onSubmit={event => {
        event.preventDefault();
        onAdd(buildProductLine(selected, Number(quantityText), selected.memberPriceCents));
        setQuantityText('1');
      }}
    >
      <label>
        <span className="muted">Product</span>
        <select value={selected.code} onChange={event => setCode(event.target.value)}>
          {products.map(product => (
            <option key={product.code} value={product.code}>
              {product.name},{' '}
              {formatMoney(product.memberPriceCents ?? product.priceCents, currency)}
              {product.memberPriceCents !== undefined && ' (member price)'}
            </option>
          ))}
        </select>
      </label>
      <label>
        <span className="muted">{selected.unit === 'kg' ? 'Weight, kg' : 'Quantity'}</span>
        <input
          required
          type="number"
          min={0}
          step={selected.unit === 'kg' ? 0.001 : 1}
          value={quantityText}
          onChange={event => setQuantityText(event.target.value)}
        />
      </label>
      <button>Add</button>
    </form>
  );
}
