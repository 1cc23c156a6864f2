module.exports = {
	name: 'Dozelo',
	slug: 'dozelo',
	scheme: 'dozelo',
	platforms: ['android', 'ios'],
	experiments: { reactCompiler: true },
};
