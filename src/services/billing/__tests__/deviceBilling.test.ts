import { systemClock } from '../../clock';
import { createDeviceBilling } from '../deviceBilling';

describe('createDeviceBilling without the native module', () => {
  it('reports products, purchase and restore as unavailable', async () => {
    const billing = createDeviceBilling(systemClock);

    expect(await billing.getProducts()).toEqual({ status: 'unavailable' });
    expect(await billing.buy('full_yearly', new AbortController().signal)).toEqual({ status: 'unavailable' });
    expect(await billing.restore()).toEqual({ status: 'unavailable' });
  });

  it('reports the entitlement as unknown', async () => {
    expect(await createDeviceBilling(systemClock).getEntitlement()).toEqual({ status: 'unknown' });
  });
});
