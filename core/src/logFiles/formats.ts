// The app loads this one module with import(), which keeps the parsers and encoding tables that
// import and export share out of the first-load bundle.
export { writeBackup } from './backup';
export { readLogFile } from './readLogFile';
export { writeCsv } from './writers/writeCsv';
export { writePrintHtml } from './writers/writePrintHtml';
export { writeUddf } from './writers/writeUddf';
