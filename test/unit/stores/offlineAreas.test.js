import { startHttpServer } from '../../../dev/servers/httpServer.js';
import { getTileSource, renderTile } from '../../../dev/servers/tileServer.js';
import { getStationBoundsList, isAreaComplete } from '../../../models/offlineAreas.js';
import { buildProtocol, buildStation } from '../../support/builders.js';
import { createJoinedPhone, flushPromises } from '../../support/TestPhone.js';

const TILE_BYTES = renderTile({ z: 0, x: 0, y: 0 });

let server;
let phone;
let respond;
beforeAll(async () => {
  server = await startHttpServer(0, (_request, response) => respond(response));
});
afterAll(() => server.close());
beforeEach(async () => {
  phone = await createJoinedPhone();
  respond = jest.fn((response) => response.end(TILE_BYTES));
});

const getState = () => phone.stores.offlineAreas.getState();

const addArea = (orders, overrides) =>
  phone.stores.offlineAreas.addArea({
    name: 'Area',
    tileSource: getTileSource(server.origin),
    boundsList: getStationBoundsList(
      orders.map((order) => buildStation(order)),
      buildProtocol(),
    ),
    ...overrides,
  });

async function saveArea(...orders) {
  const areaId = await addArea(orders);
  await phone.stores.offlineAreas.resumeArea(areaId);
  return { ...getState().areas.at(-1), errorMessage: getState().errorByAreaId[areaId] };
}

test('deleting an area keeps the tiles that another needs, and sign-out removes the rest', async () => {
  const [first, second] = [await saveArea(1, 2), await saveArea(2, 5)];
  expect(respond).toHaveBeenCalledTimes(phone.device.files.size);
  await phone.stores.offlineAreas.deleteArea(first.id);
  expect(phone.device.files.size).toBe(second.tileCount);
  await phone.stores.account.signOut();
  expect(phone.device.files.size).toBe(0);
});

test('at most four requests run at once, and a cancelled download resumes after a restart', async () => {
  let pendingCount = 0;
  const isSaturated = new Promise((resolve) => {
    respond = jest.fn((response) =>
      respond.mock.calls.length <= 6 ? response.end(TILE_BYTES) : ++pendingCount === 4 && resolve(),
    );
  });
  const areaId = await addArea([1]);
  await isSaturated;
  await flushPromises();
  await phone.stores.offlineAreas.cancelDownload(areaId);
  expect([pendingCount, phone.device.files.size, getState().errorByAreaId[areaId]]).toEqual([4, 6, null]);

  await phone.launchApp();
  respond = jest.fn((response) => response.end(TILE_BYTES));
  await phone.stores.offlineAreas.resumeArea(areaId);
  expect(isAreaComplete(getState().areas[0])).toBe(true);
  expect(respond).toHaveBeenCalledTimes(getState().areas[0].tileCount - 6);
});

test.each([
  ['an error', (response) => response.writeHead(500).end(), "isn't sending the map"],
  ['a sign-in page', (response) => response.end('<html>'), "isn't sending the map"],
  ['a truncated image', (response) => response.end(TILE_BYTES.subarray(0, 500)), "isn't sending the map"],
  ['no tile at all', (response) => response.writeHead(404).end(), "doesn't cover that area"],
])('a server that sends %s leaves no file and a message', async (_name, handler, message) => {
  respond = handler;
  const area = await saveArea(1);
  expect([area.errorMessage, isAreaComplete(area), phone.device.files.size]).toEqual([
    expect.stringContaining(message),
    false,
    0,
  ]);
});

test('a sixth area, an oversized area and a full disk are refused with their cause', async () => {
  const { fileSystem } = phone.device.adapters;
  await expect(
    addArea([], { boundsList: [{ west: -170, south: -80, east: 170, north: 80 }] }),
  ).rejects.toThrow('15,000 tiles');
  jest.spyOn(fileSystem, 'getFreeBytes').mockResolvedValueOnce(1000);
  await expect(addArea([1])).rejects.toThrow('free space');
  jest.spyOn(fileSystem, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  expect((await saveArea(1)).errorMessage).toMatch('out of storage space');
  for (let index = 0; index < 4; index += 1) await saveArea(1);
  await expect(addArea([1])).rejects.toThrow('up to 5 map areas');
});
