module.exports = {
	dialect: 'sqlite',
	driver: 'expo',
	schema: './db/tables/index.js',
	out: './db/migrations',
};
