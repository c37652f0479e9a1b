import { MAX_PHOTO_BYTES } from '@ride-hailing/domain/api/operations';
import { expect, test } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { ops } from '../../test/people';
import { PICTURES } from '../../test/pictures';
import { accepted } from '../../test/rides';
import { pair } from '../../test/stages';

const server = sharedServer();
const PNG = PICTURES['image/png'];

async function upload(driverId: string, payload: Buffer | string, type = 'image/png') {
  const reply = await server.app.inject({
    method: 'PUT',
    url: `/ops/drivers/${driverId}/photo`,
    headers: { authorization: `Bearer ${server.opsToken}`, 'content-type': type },
    payload,
  });
  return { status: reply.statusCode, body: reply.json() };
}

test.each(Object.entries(PICTURES))(
  '%s is served as what it is, whatever it was sent as',
  async (type, file) => {
    const { driver } = await pair(server);
    const reply = await fetch(server.url + (await upload(driver.id, file)).body.photoUrl);
    expect(reply.headers.get('content-type')).toBe(type);
    expect(Buffer.from(await reply.arrayBuffer())).toEqual(file);
    expect((await ops(server, 'GET', '/ops/changes')).body.items[0]).toMatchObject({
      action: 'SAVE_PHOTO',
      person: { id: driver.id },
    });
  },
);

test("a ride leads to its driver's photo, also once that is replaced or removed", async () => {
  const { rider, driver, pickup } = await pair(server);
  const first = (await upload(driver.id, PNG)).body.photoUrl;
  const { id } = await accepted(rider, driver, { pickup });
  const shown = async () => (await rider.get(`/rides/${id}`)).driver.photoUrl;
  expect(await shown()).toBe(first);

  const second = (await upload(driver.id, PICTURES['image/webp'])).body.photoUrl;
  expect([await shown(), (await fetch(server.url + first)).status]).toEqual([second, 404]);
  await ops(server, 'DELETE', `/ops/drivers/${driver.id}/photo`);
  expect([await shown(), (await fetch(server.url + second)).status]).toEqual([null, 404]);
});

test('anything but a picture of a fair size is refused, and the old photo stays', async () => {
  const { rider, driver } = await pair(server);
  const { photoUrl } = (await upload(driver.id, PNG)).body;
  const tooWide = Buffer.from(PNG);
  tooWide.writeUInt32BE(50_000, 16);
  const gif = Buffer.from('R0lGODlhAQABAAAAACwAAAAAAQABAAACAkQBADs=', 'base64');
  const cutShort = Object.values(PICTURES).flatMap((file) =>
    [4, 9, 17].map((size) => file.subarray(0, size)),
  );
  for (const file of ['', '<svg xmlns="http://www.w3.org/2000/svg"/>', gif, tooWide, ...cutShort])
    expect(await upload(driver.id, file)).toMatchObject({ status: 400, body: { field: 'photo' } });
  expect((await upload(driver.id, '{}', 'application/json')).status).toBe(400);
  expect((await upload(driver.id, Buffer.concat([PNG, Buffer.alloc(MAX_PHOTO_BYTES)]))).status).toBe(413);
  for (const nobody of [rider.id, 'nobody']) expect((await upload(nobody, PNG)).status).toBe(404);
  expect((await fetch(server.url + photoUrl)).status).toBe(200);
});
