export * from './createPdf';
export * from './layOutText';
export * from './samples';
