// Metro takes createPrinterPort.ios.ts on iOS. Each platform links only its own
// Bluetooth library, and importing the other one throws.
export { createClassicPrinterPort as createPrinterPort } from './classicPrinterPort';
