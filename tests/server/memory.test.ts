import { MINUTE } from '@field-service/domain';
import { expect, test } from 'vitest';
import { HEAVY_LOADS, startLoadedServer } from '../support/heavy-loads.ts';

const CAP_MB = 1000;

// `npm run bench -- memory` runs these and more at their full sizes. Only Linux tells a process's peak memory.
test.runIf(process.platform === 'linux')(
  'the heaviest requests that the limits allow keep a server under 1 GB, however many come at once',
  { timeout: 4 * MINUTE },
  async () => {
    await using server = await startLoadedServer(CAP_MB);
    await HEAVY_LOADS.thumbnailsOf25Megapixels(server, 4);
    await HEAVY_LOADS.repeatedUploadsOf10Mb(server, 100);
    await HEAVY_LOADS.documentsOf100Mb(server, 5);
    await HEAVY_LOADS.importsOfEmptyCells(server, 2);
    await HEAVY_LOADS.pushesOf4Mb(server, 8);
    await HEAVY_LOADS.formsOf1Mb(server, 4);
    expect(server.getPeakMb()).toBeLessThan(CAP_MB);
  },
);
