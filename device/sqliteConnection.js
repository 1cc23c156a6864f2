/** Adapts the open expo-sqlite database `sqlite` to the `Connection` of db/database.js. */
export function createSqliteConnection(sqlite) {
	return {
		async executeQuery(sql, params) {
			const statement = await sqlite.prepareAsync(sql);
			try {
				// Drizzle maps columns by index, and a row object would merge columns of the same name.
				const result = await statement.executeForRawResultAsync(params);
				return await result.getAllAsync();
			} finally {
				await statement.finalizeAsync();
			}
		},
	};
}
