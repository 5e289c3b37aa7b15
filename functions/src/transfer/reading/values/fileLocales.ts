/** The languages in which the names of months and countries are read. English is first. */
export const FILE_LOCALES = 'en fr de it es ca pt nl da nb sv fi is'.split(' ');
