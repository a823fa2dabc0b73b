import { systemClock } from '../../clock';
import { createDeviceBilling } from '../deviceBilling';

describe('createDeviceBilling without the native module', () => {
  it.each(['getProducts', 'buy', 'restore'])('reports %s as unavailable', async (methodName) => {
    expect(await createDeviceBilling(systemClock)[methodName]()).toEqual({ status: 'unavailable' });
  });

  it('reports the entitlement as unknown', async () => {
    expect(await createDeviceBilling(systemClock).getEntitlement()).toEqual({ status: 'unknown' });
  });
});
