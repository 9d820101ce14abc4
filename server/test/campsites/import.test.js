import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createGoCampingRecord } from '../support/goCampingFactories.js';
import { requestAsGuest, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

function importRecords(...recordFields) {
  return testServer.campsiteService.importCampsites(recordFields.map(createGoCampingRecord));
}

async function listCampsites(parameters = {}) {
  const response = await requestAsGuest().get('/campsites').query(parameters);
  return response.body.items;
}

/** Runs the command from a temporary directory that holds `contentsByFileName`. */
async function runImportCommand(contentsByFileName) {
  const inputDirectory = await mkdtemp(join(tmpdir(), 'pitchlight-import-'));
  onTestFinished(() => rm(inputDirectory, { recursive: true }));
  for (const [fileName, contents] of Object.entries(contentsByFileName)) {
    await writeFile(join(inputDirectory, fileName), contents);
  }
  return spawnSync(
    process.execPath,
    ['scripts/importCampsites.js', ...Object.keys(contentsByFileName)],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        DATABASE_URL: testServer.config.databaseUrl,
        INIT_CWD: inputDirectory,
      },
    },
  );
}

test('changes nothing when an import is repeated', async () => {
  await importRecords({});
  const firstVersion = await testServer.campsiteService.getCatalogueVersion();

  const result = await importRecords({});

  expect(result).toMatchObject({ addedCount: 0, updatedCount: 0, unchangedCount: 1 });
  expect(await testServer.campsiteService.getCatalogueVersion()).toBe(firstVersion);
});

test('updates a changed record and keeps its id', async () => {
  await importRecords({ facltNm: '솔바람' });
  const [{ id }] = await listCampsites();

  const result = await importRecords({ facltNm: '달빛' });

  expect(result.updatedCount).toBe(1);
  expect(await listCampsites({ query: '달빛' })).toMatchObject([{ id, isImported: true }]);
});

test('keeps an edited field while it updates the others', async () => {
  await importRecords({ facltNm: '솔바람' });
  const [{ id }] = await listCampsites();
  await testServer.campsiteService.editCampsite(testServer.database, id, { name: '고친 이름' });

  await importRecords({ facltNm: '달빛', lctCl: '호수' });

  expect(await listCampsites({ query: '고친' })).toMatchObject([
    { name: '고친 이름', locationTypes: ['lake'] },
  ]);
});

test('keeps the fields that the source lacks', async () => {
  await importRecords({});
  const [{ id }] = await listCampsites();
  await testServer.campsiteService.editCampsite(testServer.database, id, { isOutdoor: true });

  await importRecords({ facltNm: '달빛' });

  expect(await listCampsites()).toMatchObject([{ name: '달빛', isOutdoor: true }]);
});

test('keeps a campsite that a later file lacks', async () => {
  await importRecords({ contentId: '1' });

  await importRecords({ contentId: '2' });

  expect(await listCampsites()).toHaveLength(2);
});

test('uses the last of two records with one contentId', async () => {
  const result = await importRecords({ facltNm: '솔바람' }, { facltNm: '달빛' });

  expect(result.skippedRecords).toMatchObject([{ reason: 'duplicate contentId' }]);
  expect(await listCampsites()).toMatchObject([{ name: '달빛' }]);
});

describe('import:campsites', () => {
  const validFile = JSON.stringify([createGoCampingRecord()]);

  test('prints the counts and the reason for each skipped record', async () => {
    const { stdout } = await runImportCommand({
      'page1.json': validFile,
      'page2.json': JSON.stringify([createGoCampingRecord({ contentId: '7', mapX: '' })]),
    });

    expect(stdout).toBe(
      '1 added, 0 updated, 0 unchanged, 1 skipped\n1 skipped: missing coordinates\n  7 솔바람 캠핑장\n',
    );
  });

  test('imports nothing when one of the files is an error response', async () => {
    const { status, stderr } = await runImportCommand({
      'page1.json': validFile,
      'page2.json': '{"resultCode":"22","resultMsg":"QUOTA"}',
    });

    expect(status).toBe(1);
    expect(stderr).toContain('Cannot import page2.json: it is an error response');
    expect(await listCampsites()).toEqual([]);
  });
});
