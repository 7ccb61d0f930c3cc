import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import {
  expect,
  openDetail,
  startWith,
  test,
  text,
  upload,
} from './support/test';

const record = (value, start, end, inside = '') =>
  `<Record type="HKCategoryTypeIdentifierSleepAnalysis" sourceName="Zoë&apos;s Watch" startDate="${start} -0500" endDate="${end} -0500" value="HKCategoryValueSleepAnalysis${value}">${inside}</Record>`;

const EXPORT = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE HealthData [ <!-- Version: 14 --> <!ELEMENT HealthData (Record|Workout)*> ]>
<HealthData locale="de_DE">
  <Record type="HKQuantityTypeIdentifierStepCount" value="12"><MetadataEntry key="HKTimeZone" value="Europe/Oslo"/></Record>
  <Workout><WorkoutStatistics startDate="a" startDate="b"/></Workout>
  ${record('Asleep', '2020-03-01 23:00:00', '2020-03-02 06:30:00')}
  ${record('AsleepDeep', '2026-01-09 09:00:00', '2026-01-09 10:15:00', '<MetadataEntry key="HKTimeZone" value="Asia/Tokyo"/>')}
</HealthData>`;

async function zipOf(files) {
  const zip = new ZipWriter(new Uint8ArrayWriter());
  for (const [name, contents] of Object.entries(files)) {
    await zip.add(name, new TextReader(contents));
  }
  return upload('export.zip', await zip.close());
}
const CLINICAL = `<ClinicalDocument>${'<entry/>'.repeat(500_000)}</ClinicalDocument>`;

for (const [kind, make] of Object.entries({
  xml: () => upload('export.xml', EXPORT),
  zip: () =>
    zipOf({ 'health/export_cda.xml': CLINICAL, 'health/导出.xml': EXPORT }),
})) {
  test(`a Health export loads as ${kind}, with its zones and older plain sleep`, async ({
    app,
  }) => {
    expect(await app.load(await make())).toBe('Done. Loaded 2 samples.');
    await app.importAll();
    await expect(app.rows).toHaveText([
      /^Sat 10 Jan.*1 h 15/,
      /^Mon 2 Mar 2020.*7 h 30/,
    ]);
    await openDetail(app);
    await expect(text(app, '23:00 – 00:15')).toBeVisible();
    await expect(text(app, "Zoë's Watch")).toBeVisible();
  });
}

test('a wrong file gets a message that names the cause, and changes nothing', async ({
  app,
  page,
}) => {
  await startWith(app, 'month');
  const whole = (await zipOf({ 'export.xml': EXPORT })).buffer;
  for (const [file, cause] of [
    [upload('notes.json', 'hello'), 'It is not JSON'],
    [upload('other.json', '{"samples":[{"id":7}]}'), 'samples.0.id'],
    [
      upload('other.json', '{"timeZone":"Mars","samples":[]}'),
      'Not a known time zone',
    ],
    [upload('export.xml', 'hello'), 'It is not XML'],
    [upload('export.xml', CLINICAL), 'it holds <ClinicalDocument>'],
    [upload('export.xml', EXPORT.slice(0, -60)), 'damaged or cut short'],
    [upload('export.xml', '<HealthData/>'), 'no sleep records'],
    [upload('export.zip', whole.subarray(0, 200)), 'not a zip archive'],
    [
      upload('export.zip', Buffer.from(whole).fill(7, 150, 190)),
      'export.xml in the archive cannot be used',
    ],
    [await zipOf({ 'photo.xml': CLINICAL }), 'no export from the Health app'],
  ]) {
    expect(await app.load(file)).toMatch(
      new RegExp(`^The store is unchanged.*${cause}`),
    );
  }
  await page.reload();
  await expect(text(app, '30 nights')).toBeVisible();
});

test('once the page has loaded, the app makes no request at all', async ({
  app,
  page,
  context,
}) => {
  await app.generate('month');
  await page.waitForLoadState('networkidle');
  const requests = [];
  context.on('request', (request) => requests.push(request.url()));
  await context.setOffline(true);
  await app.importAll();
  await openDetail(app);
  await app.press('Back', 'Back', 'Patterns', 'Back', 'Settings');
  await expect(text(app, 'never uses the network')).toBeVisible();
  expect(requests).toEqual([]);
});

test('a wide window shows the phone beside the panel, which can reset it', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();
  await app.importAll();
  expect(await page.locator('#app').boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
  await app.press('Fresh install');
  await expect(app.control('Allow access')).toBeVisible();
});
