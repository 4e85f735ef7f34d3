import * as fc from 'fast-check';
import { HOUR } from '@/domain/calendar';
import * as versions from '@/domain/records/versions';
import { devicesConverge } from './histories';

const numRuns = Number(process.env.SYNC_HISTORIES ?? 100);

afterEach(() => jest.restoreAllMocks());

test(
  'through edits, deletes, clock skew, outages, refusals and kills, devices agree on the right shifts and alerts',
  () => fc.assert(devicesConverge, { seed: 2027, numRuns }),
  HOUR,
);

test.each([
  ['the stamp alone decides', (a, b) => a.updatedAt - b.updatedAt],
  [
    'a deletion always wins',
    (a, b) =>
      a.deleted - b.deleted ||
      a.updatedAt - b.updatedAt ||
      a.deviceId.localeCompare(b.deviceId),
  ],
])('that test fails under a broken merge rule: %s', async (_, broken) => {
  jest.spyOn(versions, 'compareVersions').mockImplementation(broken);
  const { errorInstance } = await fc.check(devicesConverge, {
    seed: 2027,
    numRuns: 100,
    endOnFailure: true,
  });
  expect(errorInstance.message).toContain('toEqual');
});
