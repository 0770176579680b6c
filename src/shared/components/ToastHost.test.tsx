import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  advanceTime,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../test/support/renderApp';
import { showToast } from './ToastHost';

describe('a toast raised while a sheet is open', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControl('Settings');
    await pressControl('Sign out');
    await runAndSettle(() => showToast('success', 'Saved'));
  });

  it('appears above the sheet', () => {
    const modal = screen.UNSAFE_getByType(Modal);

    expect(within(modal).getByText('Saved')).toBeOnTheScreen();
  });

  it('stays when the sheet closes', async () => {
    await pressControl('Go back');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('does not return after its timeout', async () => {
    await advanceTime(3_000);

    await pressControl('Go back');

    expect(screen.queryByText('Saved')).toBeNull();
  });
});
