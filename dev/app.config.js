require('tsx/cjs')

const { name, slug, scheme, version, orientation, userInterfaceStyle, extra } =
	require('../app.config.ts').default

module.exports = {
	name,
	slug,
	scheme,
	version,
	orientation,
	userInterfaceStyle,
	extra,
	platforms: ['ios', 'android', 'web'],
	web: { output: 'single' },
}
