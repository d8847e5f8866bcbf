// Headings are those that an import recognises, so that a list can be exported, edited and imported again.

import {
  DocumentFilter,
  EquipmentFilter,
  JobFilter,
  MaterialFilter,
  materialKey,
  OutletFilter,
  UNIT_FACTS,
  type UnitFacts,
  UserFilter,
} from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import * as v from 'valibot';
import { localTime, todayOf } from '../calendar.ts';
import { readBatches } from '../database/lists.ts';
import { queryDocuments } from '../documents/documents.ts';
import { route, sendAttachment } from '../http/route.ts';
import { queryMaterials, timeColumnOf } from '../materials/material-list.ts';
import { linesOf } from '../materials/material-rows.ts';
import { queryEquipment, queryOutlets } from '../outlets/outlet-list.ts';
import { getRegionList, getRegionNames } from '../outlets/regions.ts';
import type { Services } from '../services.ts';
import { queryUsers, toListedUser } from '../users/user-list.ts';
import { exportJobs } from './job-export.ts';
import { type Batches, type Cell, FORMATS } from './spreadsheets.ts';

async function* withHeadings<Row>(
  headings: string[],
  batches: AsyncIterable<Row[]>,
  rowsOf: (row: Row) => Cell[][],
): Batches {
  yield [headings];
  for await (const batch of batches) yield batch.flatMap(rowsOf);
}

const exportOutlets = ({ db }: Services, filter: OutletFilter): Batches =>
  withHeadings(
    ['Name', 'Code', 'Region', 'Address', 'Lat', 'Lng'],
    readBatches(queryOutlets(db, filter), { key: sql.ref(filter.sort), order: filter.order }),
    (outlet) => [[outlet.name, outlet.code, outlet.regionName, outlet.addressText, outlet.lat, outlet.lng]],
  );

async function* exportUsers({ db, timeZone }: Services, filter: UserFilter): Batches {
  const regionName = await getRegionNames(db);
  yield* withHeadings(
    ['Name', 'Email', 'Role', 'Regions', 'Active', 'Last seen'],
    readBatches(queryUsers(db, filter), { key: sql.ref(filter.sort), order: filter.order }),
    (row) => {
      const { name, email, role, regionIds, active, lastSeenAt } = toListedUser(row);
      return [
        [
          name,
          email,
          role,
          regionIds.map(regionName).join('; '),
          active ? 'Yes' : 'No',
          lastSeenAt && { date: localTime(lastSeenAt, timeZone()) },
        ],
      ];
    },
  );
}

const headingOf = (fact: string): string =>
  fact.replace(/^.|[A-Z]/g, (letter, place) => (place === 0 ? letter.toUpperCase() : ` ${letter.toLowerCase()}`));

function exportEquipment({ db }: Services, filter: EquipmentFilter): Batches {
  const units = queryEquipment(db, filter).select(['outlets.code', 'facts']);
  return withHeadings(
    ['Serial', 'Model', 'Status', 'Outlet code', 'Outlet name', 'Region', 'Next AMC', ...UNIT_FACTS.map(headingOf)],
    readBatches(units, { key: sql`coalesce(${sql.ref(filter.sort)}, '')`, id: 'equipment.id', order: filter.order }),
    (unit) => {
      const facts: UnitFacts = JSON.parse(unit.facts);
      return [
        [
          unit.serial,
          unit.model,
          unit.status,
          unit.code,
          unit.outletName,
          unit.regionName,
          unit.nextDue && { date: unit.nextDue },
          ...UNIT_FACTS.map((name) =>
            facts[name] && /(On|Since)$/.test(name) ? { date: facts[name] } : (facts[name] ?? null),
          ),
        ],
      ];
    },
  );
}

const exportDocuments = ({ db }: Services, filter: DocumentFilter): Batches =>
  withHeadings(
    ['Title', 'Kind', 'Bytes', 'Job types'],
    readBatches(queryDocuments(db, filter), { key: sql.ref('title'), order: filter.order }),
    ({ title, mime, sizeBytes, jobTypes }) => [[title, mime, sizeBytes, JSON.parse(jobTypes).join('; ')]],
  );

async function* exportRegions({ db }: Services): Batches {
  yield [['Name', 'Outlets'], ...(await getRegionList(db)).map(({ name, outlets }) => [name, outlets])];
}

/** A row for each line, then a total for each status and material, so that what was returned is never summed with what was approved. */
async function* exportMaterials({ db, timeZone }: Services, filter: MaterialFilter): Batches {
  const totals = new Map<string, { status: string; name: string; unit: string; qty: number }>();
  const sheets = readBatches(queryMaterials(db, filter, timeZone()), {
    key: sql.ref(timeColumnOf(filter)),
    id: 'sheet.id',
    order: filter.order,
  });
  yield* withHeadings(
    [
      'Submitted',
      'Technician',
      'Outlet',
      'Outlet code',
      'Job',
      'Status',
      'Material',
      'Quantity',
      'Unit',
      'Note',
      'Approved',
    ],
    sheets,
    (sheet) =>
      linesOf(sheet).map((line) => {
        const key = `${sheet.status} ${materialKey(line)}`;
        const total = totals.get(key) ?? { ...line, status: sheet.status, qty: 0 };
        totals.set(key, { ...total, qty: total.qty + Number(line.qty) });
        return [
          { date: localTime(sheet.submittedAt, timeZone()) },
          sheet.submitterName,
          sheet.outletName,
          sheet.outletCode,
          sheet.jobId,
          sheet.status,
          line.name,
          line.qty,
          line.unit,
          sheet.note,
          sheet.approvedAt && { date: localTime(sheet.approvedAt, timeZone()) },
        ];
      }),
  );
  // Rounded, so that 0.1 and 0.2 make 0.3.
  yield [...totals]
    .sort(([one], [other]) => one.localeCompare(other))
    .map(([, { status, name, qty, unit }]) => [
      'Total',
      null,
      null,
      null,
      null,
      status,
      name,
      Number(qty.toPrecision(12)),
      unit,
      null,
      null,
    ]);
}

export function exportRoutes(app: FastifyInstance, services: Services): void {
  function offer<Filter extends v.GenericSchema>(
    list: string,
    filter: Filter,
    rows: (services: Services, filter: v.InferOutput<Filter>) => Batches,
  ): void {
    route(app, {
      method: 'GET',
      url: `/api/exports/${list}/:format`,
      summary: `All ${list} that the list's filter matches, as csv or xlsx`,
      access: ['ops'],
      perMinute: 60,
      params: v.object({ format: v.picklist(['csv', 'xlsx']) }),
      query: filter,
      async handle({ params: { format }, query, reply }) {
        const { mime, write } = FORMATS[format];
        return sendAttachment(reply, `${list}-${todayOf(services)}.${format}`, mime, write(rows(services, query)));
      },
    });
  }
  offer('jobs', JobFilter, exportJobs);
  offer('outlets', OutletFilter, exportOutlets);
  offer('users', UserFilter, exportUsers);
  offer('equipment', EquipmentFilter, exportEquipment);
  offer('materials', MaterialFilter, exportMaterials);
  offer('documents', DocumentFilter, exportDocuments);
  offer('regions', v.object({}), exportRegions);
}
