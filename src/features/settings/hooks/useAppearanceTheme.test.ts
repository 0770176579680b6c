import { pressControl, renderApp } from '../../../../test/support/renderApp';

it.each([
  ['Night', 'dark'],
  ['Day', 'light'],
  ['Automatic', 'unspecified'],
])(
  'applies %s to the system dialogs as "%s"',
  async (title, expectedScheme) => {
    const { device } = await renderApp();
    await pressControl('Settings');
    await pressControl(/^Appearance/);

    await pressControl(new RegExp(`^${title}`), 'radio');

    expect(device.systemAppearance.colorScheme).toBe(expectedScheme);
  },
);
