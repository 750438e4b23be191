import type { Department, ProductAdvice, StoragePlace } from '@punnet/domain/products';
import type { OpeningRange } from '@punnet/domain/stores';

/** An icon of `@iconify-json/noto`, or an SVG file in `dev/drawings` without its extension. */
export type DemoPicture = `noto:${string}` | `drawing:${string}`;

export interface DemoProduct {
  /** PLU or till code. */
  code: string;
  name: string;
  department: Department;
  picture: DemoPicture;
  origin: string;
  /** What `priceCents` buys: `kg`, `each`, or a pack such as `250 g jar`. */
  unit: string;
  priceCents: number;
  /** What one slot of a contest basket holds. */
  portion: { label: string; valueCents: number };
  description: string;
  /** Months from 1 to 12. Empty for a product without a season. */
  seasonMonths: number[];
  /** One line, shown under a receipt line. */
  tips: string;
  advice: ProductAdvice;
  storage: StoragePlace;
  /** Days from purchase. Null for a product that is not perishable. */
  shelfLifeDays: number | null;
  /** Null for a product that does not freeze well. */
  freezerMonths: number | null;
  /** EAN-13 codes, and seven-digit prefixes of scale barcodes. */
  alternateCodes: string[];
  /** Labels as tills print them. */
  tillLabels: string[];
}

export interface DemoStore {
  code: string;
  name: string;
  addressLines: string[];
  postcode: string;
  city: string;
  lat: number;
  lng: number;
  hours: OpeningRange[];
  notices: string[];
}

export interface DemoPostcode {
  postcode: string;
  placeName: string;
  lat: number;
  lng: number;
}
