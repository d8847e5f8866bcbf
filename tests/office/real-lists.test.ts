// Lists in the shapes that other programs and departments give them.
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { useOffice } from './office.ts';

const SHOP = { name: 'Anand Stores', regionName: 'Mysuru', lat: 12.305, lng: 76.655 };

test.each(
  Object.entries({
    'a government list':
      'Sl. No.,District Name,Name of the Facility,Latitude (N),Longitude (E)\n1,Mysuru,Anand Stores,12.305,76.655\n,Grand Total,1,,\n',
    'a store locator':
      'Name,Store Name,Store No.,Zone,City,Lat,Long\nMr Anand,Anand Stores,1001.0,Mysuru,Hunsur,12.305,76.655\n',
    'an OpenStreetMap export': '@id\t@lat\t@lon\tname\taddr:city\n42\t12.305\t76.655\tAnand Stores\tMysuru\n',
    'a GIS layer': 'X,Y,NAME,DISTRICT\n76.655,12.305,Anand Stores,Mysuru\n',
    'a map with points as text': 'WKT,name,region\nPOINT (76.655 12.305),Anand Stores,Mysuru\n',
    'one column for both coordinates': 'Title,City,Location\nAnand Stores,Mysuru,"12.305, 76.655"\n',
    'the longitude first': 'Shop,Zone,"Lng,Lat"\nAnand Stores,Mysuru,"76.655,12.305"\n',
    'a survey with height and accuracy': 'Shop,Zone,GPS\nAnand Stores,Mysuru,12.305 76.655 770.0 4.5\n',
    'map links': 'Shop,Zone,Map\nAnand Stores,Mysuru,"https://maps.example/?q=12.305,76.655"\n',
    'minutes and seconds': 'Shop;Zone;Lat;Lng\nAnand Stores;Mysuru;12°18\'18"N;E 76° 39.3′\n',
  }),
)('an outlet from %s', async (_shape, file) => {
  const { importFile, rows } = await useOffice();
  expect(await importFile('outlets', file)).toMatchObject({ created: 1, errors: [] });
  expect(await importFile('outlets', file.replace('1001.0', '1001'))).toMatchObject({ created: 0, unchanged: 1 });
  expect(await rows('/outlets')).toMatchObject([SHOP]);
});

test('a region that several columns could hold is asked for, and may be given for the whole list', async () => {
  const { importFile, rows } = await useOffice();
  const file = 'State,District,Name,Location\nKarnataka,Mysuru,Total,Ring Road\nTotal,,1,\n';
  expect((await importFile('outlets', file)).errors).toEqual([
    { row: 1, message: 'The region could be in "State" or "District". Choose one.' },
  ]);
  expect((await importFile('outlets', file, { defaults: { region: 'South' } })).notes).toEqual([
    'Left out as totals: row 3.',
    expect.stringMatching(/^No coordinates.*row 2/),
  ]);
  expect(await rows('/outlets')).toMatchObject([{ name: 'Total', regionName: 'South', lat: null }]);
});

test('swapped coordinates are refused', async () => {
  const { importFile } = await useOffice();
  const pins = ['23.02,72.57', '22.3,70.8', '21.17,72.83', '69.67,23.24', '77.2,28.6', '91.7,26.1', '51.5,-0.12'];
  const sound = Array.from({ length: 5 }, (_, index) => `22.${index},71.5`);
  const file = `name,region,lat,lng\n${[...pins, ...sound].map((pin) => `Shop,West,${pin}\n`).join('')}`;
  expect((await importFile('outlets', file)).errors).toEqual(
    [5, 6, 7].map((row) => ({ row, message: expect.stringContaining('swapped') })),
  );
});

test('a workbook with several lists asks which, and a cover sheet is passed over', async () => {
  const { importFile, rows } = await useOffice();
  const cover = {
    sheet: 'Summary',
    data: [
      ['Region', 'Outlets'],
      ['North', 1],
    ],
  };
  const north = {
    sheet: 'North',
    data: [
      ['Name', 'Region', 'Code', 'Address'],
      ['Kiosk', 'North', 1001, 'Mall Road'],
    ],
  };
  const south = {
    sheet: 'South',
    data: [
      ['Name', 'Region', 'Code'],
      ['Bakery', 'South', 123456789012],
    ],
  };
  const both = await writeWorkbook([cover, north, south]).toBuffer();
  expect(await importFile('outlets', both)).toMatchObject({
    applied: false,
    errors: [{ message: 'Choose the sheet to import: Summary, North, South.' }],
  });
  await importFile('outlets', both, { sheet: 'south' });
  await importFile('outlets', await writeWorkbook([cover, north]).toBuffer());
  expect(await rows('/outlets?sort=code')).toMatchObject([{ code: '1001' }, { code: '123456789012' }]);
});

test('a staff list joins names, reads job titles and lets in nobody who has left', async () => {
  const { importFile, rows } = await useOffice();
  const staff = (status) =>
    'Emp ID,First Name,Last Name,Designation,Personal E-mail,Work E-mail [Required],Zone,Status\n' +
    `1,Asha,Rao,Sr. Field Technician,a@home.example,Asha <asha@staff.example>,North,${status}\n` +
    '2,Vikram,-,Area Supervisor,,vik@staff.example,North,Active\n' +
    '3,Ravi,Nair,Service Engineer,,ravi@staff.example,North,Resigned\n';
  expect(await importFile('users', staff('Active'))).toMatchObject({
    created: 2,
    notes: [expect.stringContaining('row 4')],
  });
  expect(await importFile('users', staff('Inactive'))).toMatchObject({ updated: 1 });
  expect(await importFile('users', staff('Active'))).toMatchObject({ unchanged: 3 });
  expect(await rows('/users?search=staff.example')).toMatchObject([
    { name: 'Asha Rao', role: 'technician', active: false },
    { name: 'Vikram', role: 'supervisor', active: true },
  ]);
  expect((await importFile('users', 'Email,Designation\nclerk@staff.example,Admin\n')).errors).toHaveLength(1);
});

test('row numbers are no serials, and units and jobs find an outlet by a name that only it has', async () => {
  const { importFile, rows } = await useOffice();
  await importFile('outlets', 'code,name,region\nA,Bakery,North\nB,Kiosk,North\nC,Kiosk,North\n');
  await importFile('users', 'email\nasha@example.com\n', { defaults: { role: 'technician', region: 'North' } });
  const units = 'Serial No,Plate,Store Name,Status\n1,VC-1,Bakery,Active\n2,VC-2,,In stock\n';
  expect((await importFile('equipment', units)).errors[0].message).toContain('only counts the rows');
  expect(await importFile('equipment', units.replace('Plate', 'Cooler Serial No'))).toMatchObject({ created: 2 });
  const plan = 'Store,Activity,Assigned To,Serial\nBakery,PM,asha,\nA,AMC,asha,VC-1\nKiosk,AMC,asha,\n';
  expect(await importFile('jobs', plan, { defaults: { date: 'Sat, 3 Apr 2027' }, skipErrors: true })).toMatchObject({
    created: 1,
    unchanged: 1,
    errors: [{ row: 4, message: 'outlet: several are named Kiosk. Give the code.' }],
  });
  expect(await rows('/jobs')).toMatchObject([{ outletCode: 'A', scheduledDate: '2027-04-03' }]);
});
