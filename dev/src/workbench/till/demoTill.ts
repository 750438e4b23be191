import { DEMO_STORE_CODE, getDemoId } from '../../demo/demoIds';
import type { HttpClient } from '../../httpClient';
import { createTillClient } from '../clients';

export function connectDemoTill(): Promise<HttpClient> {
  return createTillClient(getDemoId('store', DEMO_STORE_CODE));
}
