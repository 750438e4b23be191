import capitalize from 'lodash/capitalize.js';
import lowerCase from 'lodash/lowerCase.js';

const LABELS_BY_FIELD: Record<string, string> = {
  addressLines: 'Address',
  city: 'Town',
  exceptions: 'Special days',
  imageKey: 'Picture',
  lat: 'Latitude',
  lng: 'Longitude',
  storeIds: 'Stores',
  validFrom: 'First day',
  validTo: 'Last day',
};

/** Names a record's field for an editor: `regularPriceCents` becomes `Regular price`. */
export function getFieldLabel(field: string): string {
  return LABELS_BY_FIELD[field] ?? capitalize(lowerCase(field).replace(/^is | (cents|id)$/, ''));
}
