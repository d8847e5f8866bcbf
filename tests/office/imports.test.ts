import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { useOffice } from './office.ts';

const OUTLETS = [
  {
    code: '007',
    name: 'Sharma, Sons & "Co"',
    regionName: 'North',
    lat: 28.6139,
    lng: 77.209,
    addressText: '12 Market Road\nDelhi',
  },
  {
    code: '0420',
    name: 'गुप्ता किराना',
    regionName: 'दक्षिण',
    lat: -12.5,
    lng: 80.25,
    addressText: 'मुख्य बाज़ार'.normalize('NFC'),
  },
  { code: 'K-3', name: "'90s Kiosk", regionName: 'North', lat: null, lng: null, addressText: '' },
];
const HEADINGS = ['name', 'code', 'region', 'lat', 'lng', 'address'];
const ROWS = OUTLETS.map(({ name, code, regionName, lat, lng, addressText }) => [
  name,
  code,
  regionName,
  lat,
  lng,
  addressText,
]);

const quoted = (cell, delimiter) =>
  /["\n]/.test(cell) || cell.includes(delimiter) ? `"${cell.replaceAll('"', '""')}"` : cell;
const csv = (rows, delimiter = ',', lineEnd = '\n') =>
  rows.map((cells) => cells.map((cell) => quoted(String(cell ?? ''), delimiter)).join(delimiter) + lineEnd).join('');
const xlsx = (rows) => writeWorkbook(rows, { dateFormat: 'dd/mm/yyyy' }).toBuffer();

const decimalCommas = ROWS.map((cells) =>
  cells.map((cell) => (typeof cell === 'number' ? String(cell).replace('.', ',') : cell)),
);
const TITLES = [['Outlet list, January'], ['Prepared by', 'Olivia'], []];
const CLEAN = csv([HEADINGS, ...ROWS]);

const FORMS = {
  clean: () => CLEAN,
  semicolons: () => csv([HEADINGS, ...ROWS], ';'),
  tabs: () => csv([HEADINGS, ...ROWS], '\t'),
  'decimal commas': () => csv([HEADINGS, ...decimalCommas]),
  'exponents and slips in a region': () => CLEAN.replace('28.6139', '2.86139E+01').replace('K-3,North', 'K-3,Ｎorth.'),
  'a BOM': () => `\ufeff${CLEAN}`,
  'Windows line ends': () => CLEAN.replaceAll('\n', '\r\n'),
  'title rows': () => csv([...TITLES, HEADINGS, ...ROWS]),
  'blank rows': () => csv([HEADINGS, [], ROWS[0], ['', '', '', '', '', ''], ROWS[1], ROWS[2], []]),
  'other headings in any case': () =>
    csv([['OUTLET NAME', ' Store_Code ', 'Zone', 'LATITUDE', 'Longitude', 'ADDRESS'], ...ROWS]),
  'all of these at once': () =>
    `\ufeff${csv([...TITLES, HEADINGS.map((name) => name.toUpperCase()), [], ...decimalCommas], ';', '\r\n')}`,
  'a workbook': () => xlsx([HEADINGS, ...ROWS]),
  'a workbook with title and blank rows': () => xlsx([...TITLES, HEADINGS, [], ...ROWS]),
};

const counts = ({ created, updated, unchanged, errors }) => ({ created, updated, unchanged, errors });
const only = (changed) => ({ created: 0, updated: 0, unchanged: 0, errors: [], ...changed });

test.each(Object.keys(FORMS))('outlets from a file with %s, once however often it is imported', async (form) => {
  const { importFile, rows } = await useOffice();
  const file = await FORMS[form]();
  expect(await importFile('outlets', file)).toMatchObject({ ...only({ created: 3 }), newRegions: ['North', 'दक्षिण'] });
  expect(await rows('/outlets?sort=code')).toMatchObject(OUTLETS);
  expect(counts(await importFile('outlets', file))).toEqual(only({ unchanged: 3 }));
});

test('missing codes are made, and are the same the next time', async () => {
  const { importFile, rows } = await useOffice();
  const file = 'name,code,region,address\nKiosk,,North,Bus stand\nKiosk,N/A,north,Station\n';
  expect(await importFile('outlets', file)).toMatchObject({ created: 2, newRegions: ['North'] });
  expect((await rows('/outlets')).map(({ code }) => code)).toEqual([
    expect.stringMatching(/^OUT-/),
    expect.stringMatching(/^OUT-/),
  ]);
  expect(counts(await importFile('outlets', file))).toEqual(only({ unchanged: 2 }));
});

test('a preview says what would change, and an empty cell erases nothing', async () => {
  const { importFile, rows } = await useOffice();
  await importFile('outlets', CLEAN);
  const file = 'Laden,code,region,address\nSharma Stores,007,North,\nNew Shop,9,West,\n';
  expect((await importFile('outlets', file)).errors).toEqual([
    { row: 1, message: expect.stringContaining('No column holds the name') },
  ]);
  const map = { name: 'Laden' };
  expect(await importFile('outlets', file, { map, dryRun: true })).toMatchObject({
    applied: false,
    newRegions: ['West'],
    preview: [
      { row: 2, action: 'update', detail: 'name: Sharma, Sons & "Co" → Sharma Stores' },
      { row: 3, action: 'create', name: 'New Shop' },
    ],
  });
  expect(await rows('/outlets?sort=code')).toMatchObject(OUTLETS);
  await importFile('outlets', file, { map });
  expect(await rows('/outlets?search=007')).toMatchObject([{ ...OUTLETS[0], name: 'Sharma Stores' }]);
});

test('a file with errors changes nothing, unless its bad rows are skipped', async () => {
  const { importFile, rows, call } = await useOffice();
  const file =
    'List\nname,code,region,lat,lng\nGood,1,North,12,77\nFar,2,Mars,120,77\n\n,3,North,,\nHalf,4,North,12,\nOther,1,North,,\nLong,1.2E+11,North,,\n';
  const refused = await importFile('outlets', file);
  expect(refused.applied).toBe(false);
  expect(refused.errors.map(({ row, message }) => `${row} ${message}`)).toEqual(
    [
      '4 lat: "120"',
      '6 name: must not be empty',
      '7 lng: needs both',
      '8 Row 3 names the same',
      '9 code: "1.2E+11" has lost digits',
    ].map((start) => expect.stringContaining(start)),
  );
  expect([await rows('/outlets'), (await call('/regions')).body]).toEqual([[], []]);
  expect(await importFile('outlets', file, { skipErrors: true })).toMatchObject({ applied: true, created: 1 });
  expect((await call('/regions')).body).toMatchObject([{ name: 'North', outlets: 1 }]);
});

test('what cannot be read is refused by name', async () => {
  const { importFile } = await useOffice();
  for (const [file, words] of [
    [Buffer.from('name,region\nCafé,North\n', 'latin1'), 'not UTF-8'],
    [Buffer.from('\ufeffname,region\nShop,North\n', 'utf16le'), 'not UTF-8'],
    ['name,region\nShop,North\n"Open,North\n', 'row 3 is never closed'],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old .xls'],
    ['PK\x03\x04 and no more', 'cannot be read as an .xlsx'],
    ['', 'empty'],
  ])
    expect(await importFile('outlets', file)).toEqual({
      error: 'unreadable_file',
      message: expect.stringContaining(words),
    });
});

test('a code in another case, or whose zeros a spreadsheet dropped, makes no second outlet', async () => {
  const { importFile } = await useOffice();
  await importFile('outlets', CLEAN);
  expect(counts(await importFile('outlets', CLEAN.replace('K-3', 'k-3')))).toEqual(only({ unchanged: 3 }));
  expect((await importFile('outlets', CLEAN.replace('007', '7'))).errors).toEqual([
    { row: 2, message: expect.stringContaining('leading zeros') },
  ]);
});

describe('with outlets and staff', () => {
  const USERS =
    'E-mail;Full name;Role;Regions\nAsha@Example.com;आशा राव;Technician;"North; दक्षिण"\nvik@example.com;;supervisor;North\n';
  const UNITS = 'Serial No,Model,Code,Outlet code\n00123,Visi 400,A-1,007\nvc-9,Freezer,A-2,\n';
  const jobs = (...dates) =>
    csv([['outlet', 'type', 'technician', 'date'], ...dates.map((date) => ['007', 'AMC', 'asha@example.com', date])]);

  async function useStaffedOffice() {
    const office = await useOffice();
    for (const [kind, file] of Object.entries({ outlets: CLEAN, users: USERS, equipment: UNITS }))
      expect((await office.importFile(kind, file)).errors).toEqual([]);
    return office;
  }

  test('users, units and jobs are created once', async () => {
    const { server, importFile, rows, call } = await useStaffedOffice();
    const regionIds = Object.fromEntries((await call('/regions')).body.map(({ id, name }) => [name, id]));
    expect(await rows('/users?search=asha')).toMatchObject([
      { email: 'asha@example.com', name: 'आशा राव', role: 'technician', regionIds: [regionIds.North, regionIds.दक्षिण] },
    ]);
    const units = await rows('/equipment');
    expect(units).toMatchObject([
      { serial: '00123', status: 'in_service', outletName: OUTLETS[0].name },
      { serial: 'vc-9', status: 'removed', outletId: null },
    ]);
    expect(counts(await importFile('jobs', jobs('2027-04-03')))).toEqual(only({ created: 1 }));
    const [job] = await rows('/jobs');
    expect(job).toMatchObject({
      outletCode: '007',
      jobType: 'amc',
      scheduledDate: '2027-04-03',
      assigneeName: 'आशा राव',
    });
    expect((await server.getJob(job.id)).equipmentId).toBe(units[0].id);
    for (const [kind, file, unchanged] of [
      ['users', USERS, 2],
      ['equipment', UNITS.replace('vc-9', 'VC 9'), 2],
      ['jobs', jobs('3 Apr 2027'), 1],
    ])
      expect(counts(await importFile(kind, file))).toEqual(only({ unchanged }));
  });

  test('two spellings of one visit make one job', async () => {
    const { importFile, rows } = await useStaffedOffice();
    await importFile('jobs', jobs('2027-04-03'));
    const withSerial = 'outlet,type,technician,date,serial\n007,amc,आशा राव,2027-04-03,00123\n';
    expect(counts(await importFile('jobs', withSerial))).toEqual(only({ unchanged: 1 }));
    expect(await rows('/jobs')).toHaveLength(1);
  });

  test('the order of day and month is asked for, unless the file proves it', async () => {
    const { importFile, rows } = await useStaffedOffice();
    const dates = async () => (await rows('/jobs')).map(({ scheduledDate }) => scheduledDate);
    expect(await importFile('jobs', jobs('03/04/2027'))).toMatchObject({
      applied: false,
      needsDateOrder: true,
      errors: [{ row: 2, message: expect.stringContaining('03/04/2027') }],
    });
    await importFile('jobs', jobs('03/04/2027'), { dateOrder: 'mdy' });
    await importFile('jobs', jobs('05/06/2027', '25.06.27'));
    await importFile(
      'jobs',
      await xlsx([
        ['outlet', 'type', 'technician', 'date'],
        ['007', 'amc', 'आशा राव', new Date('2027-08-09')],
      ]),
    );
    expect(await dates()).toEqual(['2027-03-04', '2027-06-05', '2027-06-25', '2027-08-09']);
    expect((await importFile('jobs', jobs('2027-02-30'))).errors[0].message).toContain('is not a date');
  });

  test.each(['csv', 'xlsx'])('importing an exported %s changes nothing', async (format) => {
    const { server, importFile, exportFile, call, rows } = await useStaffedOffice();
    const outlet = await server.addOutlet({
      name: '=SUM(A1) 🙂',
      lat: 12.971234567891,
      lng: -0.00000012,
      addressText: '＋91 Road',
    });
    await call('/equipment', { model: 'Unknown', status: 'surveyed', outletId: outlet.id });
    for (const namesake of [await server.addUser('technician'), await server.addUser('technician')])
      await server.addJob(namesake, outlet);
    await importFile('jobs', jobs('2027-04-03'));
    const [left] = await rows('/users?search=asha');
    await call(`/users/${left.id}`, { ...left, active: false }, 'PUT');
    for (const [list, unchanged] of Object.entries({ outlets: 4, users: 5, equipment: 3, jobs: 3 }))
      expect(counts(await importFile(list, await exportFile(list, format))), list).toEqual(only({ unchanged }));
  });

  test('an exported job whose date was edited is not created again', async () => {
    const { importFile, exportFile } = await useStaffedOffice();
    await importFile('jobs', jobs('2027-04-03'));
    const edited = String(await exportFile('jobs', 'csv')).replace('2027-04-03', '2027-04-05');
    expect(counts(await importFile('jobs', edited))).toEqual(
      only({ errors: [{ row: 2, message: expect.stringContaining('Jobs list') }] }),
    );
  });
});

test('the command line imports beside a running server, and reports in JSON', async () => {
  const { server, rows } = await useOffice();
  const { DATA_DIR, DATABASE_URL } = server.services.settings;
  const file = join(server.dataDir, 'outlets.csv');
  async function run(text, ...flags) {
    await writeFile(file, text);
    const command = [
      'apps/server/src/cli.ts',
      'import',
      'outlets',
      file,
      '--json',
      '--map',
      'region=District',
      ...flags,
    ];
    return new Promise((resolve) => {
      execFile(process.execPath, command, { env: { ...process.env, DATA_DIR, DATABASE_URL } }, (error, stdout) =>
        resolve([error?.code ?? 0, JSON.parse(stdout)]),
      );
    });
  }
  const sound = CLEAN.replace('region', 'District');
  expect(await run(`${sound},8,North,,,\n`)).toEqual([
    1,
    only({ errors: [{ row: 5, message: 'name: must not be empty' }] }),
  ]);
  expect(await run(sound, '--dry-run')).toEqual([0, only({ created: 3 })]);
  expect(await rows('/outlets')).toEqual([]);
  expect(await run(sound)).toEqual([0, only({ created: 3 })]);
  expect(await rows('/outlets?sort=code')).toMatchObject(OUTLETS);
});
