module.exports = {
	sourceLocale: 'en',
	locales: ['en', 'de', 'ar'],
	catalogs: [{ path: '<rootDir>/locales/{locale}/messages', include: ['app', 'components', 'hooks'] }],
	compileNamespace: 'ts',
	format: 'po',
	formatOptions: { origins: false },
}
