export { createBlePrinterPort as createPrinterPort } from './blePrinterPort';
