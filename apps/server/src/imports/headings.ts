// The headings under which real lists hold each field.
import type { IMPORT_FIELDS, ImportKind } from '@field-service/domain';

/** The first of `sure` that a file has wins. One of `maybe` is taken only if the file has no other of them. */
export type Headings = { sure: string[]; maybe?: string[] };

const joined = (firsts: string[], seconds: string[]): string[] =>
  firsts.flatMap((first) => seconds.map((second) => `${first} ${second}`));
const named = (things: string[]): string[] => [
  ...joined(things, ['name']),
  ...joined(['name of', 'name of the'], things),
];

const SHOPS = ['outlet', 'store', 'shop', 'retailer', 'facility'];
const PLACES = ['customer', 'dealer', 'party', 'business', 'site', 'branch', 'place', 'hospital', 'school', 'station'];
const AREAS = ['area', 'cluster', 'circle', 'state', 'province', 'district', 'county', 'block', 'city', 'town'];
const NUMBERS = ['code', 'id', 'number', 'no'];
const UNITS = ['cooler', 'unit', 'equipment', 'machine', 'asset'];
const EMAILS = ['email', 'email address', 'email id'];

const SHOP_CODES = joined(SHOPS, NUMBERS);
const REGIONS = ['region', 'regions', ...joined(['region', 'territory', 'zone', 'sales region'], ['name', ''])];

/** An exported list has both an outlet's name and its code, and the code is what identifies it. */
const OUTLET: Headings = {
  sure: [...SHOP_CODES, ...joined(PLACES, NUMBERS), 'code', ...SHOPS, ...named(SHOPS)],
};

/** A plain "Serial No" comes last, since lists also number their rows under it. */
const SERIAL: Headings = {
  sure: [
    ...joined([...UNITS, ''], ['serial', 'serial number', 'serial no']),
    ...joined(UNITS, ['sr no', 'sl no']),
    'sn',
  ],
};

const degrees = (names: string[], axis: string): Headings => ({
  sure: [
    ...joined(['', 'gps', 'geo', 'location', 'geometry location', ...SHOPS], names),
    ...joined([axis], ['', 'coord', 'coordinate']),
    `point ${axis}`,
  ],
});

export const HEADINGS: { [Kind in ImportKind]: Record<keyof (typeof IMPORT_FIELDS)[Kind], Headings> } = {
  outlets: {
    name: { sure: [...named(SHOPS), 'name', ...SHOPS], maybe: [...named([...PLACES, 'location']), 'title'] },
    // Not a plain "ID": it often counts rows, and two such lists would overwrite each other's outlets.
    code: { sure: ['outlet code', 'code', ...SHOP_CODES, 'customer code', 'dealer code', 'place id', 'osm id'] },
    region: { sure: REGIONS, maybe: [...joined(['', 'addr'], AREAS), ...named(AREAS), 'state/province', 'state/UT'] },
    lat: degrees(['lat', 'latitude', 'lattitude'], 'y'),
    lng: degrees(['lng', 'longitude', 'lon', 'long', 'longtitude'], 'x'),
    position: { sure: [] },
    address: {
      sure: [
        ...joined(['', 'full', 'street', 'formatted', ...SHOPS], ['address']),
        ...['address text', 'address line 1', 'address 1', 'addr:full', 'addr:street', 'street'],
      ],
    },
  },
  users: {
    email: { sure: [...joined(['work', 'official', 'office', 'company', '', 'employee'], EMAILS), 'mail', 'mail id'] },
    name: {
      sure: [
        ...joined(
          ['', 'full', 'employee', 'emp', 'staff', 'technician', 'display', 'first', 'given', 'user'],
          ['name'],
        ),
        ...named(['employee']),
        'user',
      ],
    },
    lastName: { sure: ['last name', 'surname', 'family name'] },
    role: { sure: ['role', 'user role', 'designation', 'job title', 'employee title', 'position'] },
    region: { sure: REGIONS, maybe: ['area', 'cluster', 'circle', 'district'] },
    active: { sure: ['active', 'is active', 'employment status', 'employee status', 'status'] },
  },
  equipment: {
    serial: SERIAL,
    model: { sure: [...joined(['', ...UNITS], ['model', 'model name', 'model number', 'model no']), 'make/model'] },
    outlet: OUTLET,
    status: { sure: joined(['', ...UNITS], ['status']) },
  },
  jobs: {
    outlet: OUTLET,
    type: { sure: [...joined(['job', 'visit', 'service', 'work', ''], ['type']), 'activity'] },
    technician: {
      sure: [...joined(['technician', 'assignee', 'engineer'], ['email', '', 'name']), 'assigned to', 'email'],
    },
    date: { sure: joined(['', 'scheduled', 'planned', 'visit', 'job', 'due'], ['date']) },
    serial: SERIAL,
    jobId: { sure: ['job id'] },
  },
};
