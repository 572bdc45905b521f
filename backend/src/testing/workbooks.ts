import readSheets from 'read-excel-file/universal';

export const sheetsIn = (bytes) => readSheets(new Uint8Array(bytes).buffer);

/** Of the first sheet. */
export const rowsIn = async (bytes) => (await sheetsIn(bytes))[0].data;
