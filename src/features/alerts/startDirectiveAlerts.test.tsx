import {
  ALLOWED_STATION,
  buildFuelDirective,
} from '../../../test/builders/fuel';
import { renderApp } from '../../../test/support/renderApp';
import { TEST_NOW } from '../../../test/support/testSetup';

async function replaceDirectives(initialDirectives, newDirectives) {
  const app = await renderApp({
    tables: { fuelDirectives: initialDirectives },
  });
  app.backend.tables.fuelDirectives = newDirectives;
  await app.pushChange('fuel-directives');
  return app;
}

it('announces a new directive once, also across a restart', async () => {
  const { device, restartApp } = await replaceDirectives(
    [],
    [buildFuelDirective()],
  );

  await restartApp();

  expect(device.speaker.phrases).toEqual([
    'New fuel directive. Valid from 4 January to 17 January.',
  ]);
});

it('announces a changed directive', async () => {
  const directive = buildFuelDirective();

  const { device } = await replaceDirectives(
    [directive],
    [{ ...directive, items: [ALLOWED_STATION] }],
  );

  expect(device.speaker.phrases).toEqual([
    expect.stringMatching(/^Fuel directive changed/),
  ]);
});

it('does not announce the items of a directive that is being created', async () => {
  const directive = buildFuelDirective({ createdAt: TEST_NOW });

  const { device } = await replaceDirectives(
    [{ ...directive, items: [] }],
    [directive],
  );

  expect(device.speaker.phrases).toEqual([]);
});

it('does not announce an expired directive', async () => {
  const { device } = await replaceDirectives(
    [],
    [buildFuelDirective({ validTo: '2027-01-07' })],
  );

  expect(device.speaker.phrases).toEqual([]);
});

it('does not announce the directives that exist at sign-in', async () => {
  const { device } = await renderApp({
    tables: { fuelDirectives: [buildFuelDirective()] },
  });

  expect(device.speaker.phrases).toEqual([]);
});
