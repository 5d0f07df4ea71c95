import type { Sample, SourceSample } from '@/models/health';
import type { NodeContext } from '@dev/node/nodeContext';
import { buildReading, buildSleep, createTestContext } from '@dev/testing/builders';
import { syncSamples } from '@dev/testing/healthSync';

const TOKYO_OFFSET_MIN = 540;
const lateReading = buildReading('rhr', '2027-01-12T23:30', 52);

let context: NodeContext;
beforeEach(async () => {
  context = await createTestContext();
});

function removeZone(sample: Sample): SourceSample {
  return { ...sample, utcOffsetMin: null };
}

it("dates a sample in the record's own zone", async () => {
  expect(
    await syncSamples(context, { ...lateReading, utcOffsetMin: TOKYO_OFFSET_MIN }),
  ).toMatchObject([{ date: '2027-01-13' }]);
});

it("dates a sample without a zone by the offset at its instant, not today's", async () => {
  const summerReading = removeZone(buildReading('rhr', '2026-08-10T00:30', 52));
  expect(await syncSamples(context, summerReading)).toMatchObject([{ date: '2026-08-10' }]);
});

it('measures the night that the clocks go back in elapsed time', async () => {
  const night = removeZone(buildSleep('2026-10-24T23:00', '2026-10-25T07:00'));
  expect(await syncSamples(context, night)).toMatchObject([{ date: '2026-10-25', sleepMin: 540 }]);
});

describe('after travel', () => {
  beforeEach(async () => {
    await syncSamples(context, removeZone(lateReading));
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-TOKYO_OFFSET_MIN);
  });
  afterEach(() => jest.restoreAllMocks());

  it('keeps the date of a re-read sample and dates a new one in the new zone', async () => {
    const newReading = buildReading('rhr', '2027-01-13T23:30', 57);
    expect(
      await syncSamples(context, removeZone(lateReading), removeZone(newReading)),
    ).toMatchObject([
      { date: '2027-01-12', rhrBpm: 52 },
      { date: '2027-01-14', rhrBpm: 57 },
    ]);
  });

  it('keeps the date of a sample whose value was corrected', async () => {
    expect(await syncSamples(context, { ...removeZone(lateReading), value: 49 })).toMatchObject([
      { date: '2027-01-12', rhrBpm: 49 },
    ]);
  });
});
