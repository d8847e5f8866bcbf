import { randomUUID } from 'node:crypto';
import type { Outlet } from '@field-service/domain';
import { OutletInput, plainName, pointOf, RecordName } from '@field-service/domain';
import { updateOutlets } from '../../outlets/outlet-changes.ts';
import { createOutlets, makeOutletCode, toOutlet } from '../../outlets/outlets.ts';
import { getRegionNames } from '../../outlets/regions.ts';
import { parseOrRefuse } from '../../refusal.ts';
import { badRow, readCode, readDegrees, roundDegrees } from '../cells.ts';
import type { Importer } from '../importer.ts';
import { planRecord } from '../importer.ts';

type Item = OutletInput & { region: string };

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
  read({ name, code, region, lat, lng, address }) {
    const pin = { lat: readDegrees(lat, 'lat'), lng: readDegrees(lng, 'lng') };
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
    const byLikeness = new Map(rows.map((row) => [likenessOf(row), row]));
    const byUnpadded = new Map(
      rows.filter(({ code }) => /^0\d+$/.test(code)).map((row) => [`${row.code.replace(/^0+/, '')} ${row.name}`, row]),
    );
    // Ids that lie together make a write touch a few pages of each index, where random ones would touch hundreds.
    const batch = randomUUID();
    let made = 0;
    return (item) => {
      const { region, ...given } = { ...item, regionId: regionId(item.region) };
      const stored = byCode.get(codeOf(item)) ?? (item.code ? undefined : byLikeness.get(likenessOf(given)));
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
      return { ...plan, regions: [region] };
    };
  },
  create: createOutlets,
  update: updateOutlets,
};
