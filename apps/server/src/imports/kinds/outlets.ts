import { randomUUID } from 'node:crypto';
import { type Outlet, OutletInput, plainName, pointOf, RecordName } from '@field-service/domain';
import { updateOutlets } from '../../outlets/outlet-changes.ts';
import { createOutlets, makeOutletCode, toOutlet } from '../../outlets/outlets.ts';
import { getRegionNames } from '../../outlets/regions.ts';
import { parseOrRefuse } from '../../refusal.ts';
import { badRow, readCode } from '../cells.ts';
import { readDegrees, roundDegrees, splitPosition, swapCheck } from '../coordinates.ts';
import { type Importer, planRecord } from '../importer.ts';

type Item = OutletInput & { region: string };

const NAMESAKE = 'Added beside a known outlet of the same name and region, since there is no code to match';
const NO_PIN = 'No coordinates, so visits cannot be checked for being off site';

const likenessOf = (outlet: Omit<OutletInput, 'code'>): string =>
  JSON.stringify([
    plainName(outlet.name),
    plainName(outlet.regionId),
    plainName(outlet.addressText),
    roundDegrees(outlet.lat),
    roundDegrees(outlet.lng),
  ]);

/** Without a code, an outlet is known by everything else on its row, so that the same row always means the same one. */
const codeOf = (item: Item): string => item.code || makeOutletCode(likenessOf({ ...item, regionId: item.region }));

export const outletImporter: Importer<'outlets', Item, Outlet> = {
  read({ name, code, region, position, address, ...apart }, { headings }) {
    const [lat = apart.lat, lng = apart.lng] = splitPosition(position, headings.position ?? '');
    const pin = { lat: readDegrees(lat, 'lat'), lng: readDegrees(lng, 'lng') };
    if (pin.lat === null && pin.lng !== null) throw badRow('lat: needs both latitude and longitude, or neither');
    // Lists write 0, 0 for a place that nobody has located.
    const located = pin.lat === 0 && pin.lng === 0 ? {} : pin;
    const outlet = parseOrRefuse(OutletInput, {
      name,
      code: readCode(code, 'code'),
      regionId: 'named',
      addressText: address,
      ...located,
    });
    return { ...outlet, region: parseOrRefuse(RecordName, region, 'region') };
  },
  crossCheck(items) {
    const check = swapCheck(items.flatMap((item) => pointOf(item) ?? []));
    return (item) => {
      const pin = pointOf(item);
      if (pin) check(pin);
    };
  },
  keyOf: codeOf,
  async planner(db, items, regionId) {
    const regionName = await getRegionNames(db);
    const rows = await db
      .selectFrom('outlets')
      .selectAll()
      .where((outlet) =>
        outlet.or([
          outlet('code', 'in', items.map(codeOf)),
          outlet(
            'name',
            'in',
            items.map(({ name }) => name),
          ),
        ]),
      )
      .execute();
    const byCode = new Map(rows.map((row) => [row.code, row]));
    const byAnyCase = new Map(rows.map((row) => [`${row.code.toLowerCase()} ${row.name}`, row]));
    const byLikeness = new Map(rows.map((row) => [likenessOf(row), row]));
    const known = new Set(rows.map((row) => `${row.regionId} ${row.name}`));
    const byUnpadded = new Map(
      rows.filter(({ code }) => /^0\d+$/.test(code)).map((row) => [`${row.code.replace(/^0+/, '')} ${row.name}`, row]),
    );
    // Ids that lie together make a write touch a few pages of each index, where random ones would touch hundreds.
    const batch = randomUUID();
    let made = 0;
    return (item) => {
      const { region, ...given } = { ...item, regionId: regionId(item.region) };
      const stored =
        byCode.get(codeOf(item)) ??
        (item.code ? byAnyCase.get(`${item.code.toLowerCase()} ${item.name}`) : byLikeness.get(likenessOf(given)));
      const padded = !stored && byUnpadded.get(`${item.code} ${item.name}`);
      if (padded)
        throw badRow(
          `code: "${item.code}" looks like ${padded.code} without its leading zeros. Format the column as text.`,
        );
      const before = stored && toOutlet(stored);
      const outlet: Outlet = {
        ...given,
        ...(pointOf(given) ?? pointOf(before)),
        id: before?.id ?? `${batch}-${made++}`,
        code: before?.code ?? codeOf(item),
        addressText: given.addressText || (before?.addressText ?? ''),
      };
      const plan = planRecord(item.name, before, outlet, ({ name, code, regionId: id, lat, lng, addressText }) => ({
        name,
        code,
        region: regionName(id),
        address: addressText,
        lat: roundDegrees(lat),
        lng: roundDegrees(lng),
      }));
      const hasNamesake = !before && !item.code && known.has(`${given.regionId} ${item.name}`);
      const note = hasNamesake ? NAMESAKE : pointOf(outlet) ? undefined : NO_PIN;
      return { ...plan, regions: [region], note };
    };
  },
  create: createOutlets,
  update: updateOutlets,
};
