import { decodeEscPos } from './decodeEscPos';
import { renderApp, runAndSettle } from './renderApp';

/** Renders the app with the first fake printer paired. */
export async function renderAppWithPrinter(
  options?: Parameters<typeof renderApp>[0],
) {
  const app = await renderApp(options);
  const { printer } = app.device;
  await runAndSettle(() =>
    app.getStores().printerConnection.pairPrinter(printer.devices[0]),
  );
  return {
    ...app,
    printer,
    getPrintouts: () => printer.printouts.map(bytes => decodeEscPos(bytes)),
  };
}
