rules_version = '2';

// The rules check the caller's uid and the document's shape, and look up no other document.
// Limits repeat constants/limits.js and constants/records.js; test/rules/ keeps them equal.
// A field that is read with `data.get(name, null)` may be absent or null.
service cloud.firestore {
	match /databases/{database}/documents {
		// An account with a `role` claim belongs to a pharmacy and is never a patient.
		function isOwner(userId) {
			return request.auth != null
				&& request.auth.uid == userId
				&& !('role' in request.auth.token);
		}

		function isText(value, maxLength) {
			return value is string && value.size() > 0 && value.size() <= maxLength;
		}

		function isOptionalText(value, maxLength) {
			return value == null || (value is string && value.size() <= maxLength);
		}

		function isInteger(value, min, max) {
			return value is int && value >= min && value <= max;
		}

		function isOptionalInteger(value, min, max) {
			return value == null || isInteger(value, min, max);
		}

		function isOptionalNumber(value, min, max) {
			return value == null || (value is number && value >= min && value <= max);
		}

		function isOptionalTimestamp(value) {
			return value == null || value is timestamp;
		}

		function isOptionalBoolean(value) {
			return value == null || value is bool;
		}

		function isDate(value) {
			return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
		}

		function isOptionalDateTime(value) {
			return value == null || value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2} [0-9]{2}:[0-9]{2}');
		}

		function isDoseAmount(value) {
			return value is number && value >= 0.01 && value <= 1000;
		}

		function isDoseUnit(value) {
			return value in ['comprimido', 'ml', 'gotas', 'UI', 'outro'];
		}

		// Returns the timestamp in `fieldName` as epoch milliseconds, or 0 when it is absent or null.
		function getMillis(data, fieldName) {
			return data.get(fieldName, null) == null ? 0 : data[fieldName].toMillis();
		}

		// Checks the fields that the four record collections share.
		function isSyncedRecord(data, userId, recordId) {
			return recordId.matches('[A-Za-z0-9_-]{1,64}')
				&& data.get('userId', null) in [userId, null]
				&& data.updatedAt is timestamp
				&& data.syncedAt == request.time
				&& isOptionalTimestamp(data.get('deletedAt', null));
		}

		// An equal `updatedAt` passes, so that an upload can be repeated.
		function isCurrentVersion(data, storedData) {
			return getMillis(data, 'updatedAt') >= getMillis(storedData, 'updatedAt');
		}

		match /users/{userId} {
			// The allowlist omits `deletionRequestedAt`, roles and plans: only the server writes them.
			function isUser(data) {
				return data.keys().hasOnly([
						'authSubject', 'displayName', 'birthYear', 'allergies', 'timeZone', 'createdAt',
						'disclaimerAcceptedAt', 'storageConsentVersion', 'storageConsentAcceptedAt',
						'lastSyncAt', 'updatedAt', 'syncedAt'
					])
					&& data.authSubject == userId
					&& isText(data.displayName, 100)
					&& isOptionalInteger(data.get('birthYear', null), 1900, 2100)
					&& isOptionalText(data.get('allergies', null), 500)
					&& isText(data.timeZone, 64)
					&& data.createdAt is timestamp
					&& data.disclaimerAcceptedAt is timestamp
					&& isText(data.storageConsentVersion, 32)
					&& data.storageConsentAcceptedAt is timestamp
					&& isOptionalTimestamp(data.get('lastSyncAt', null))
					&& data.updatedAt is timestamp
					&& data.syncedAt == request.time;
			}

			// `createdAt` is immutable, so a second onboarding never replaces a profile.
			function canReplaceUser(data, storedData) {
				return storedData.get('deletionRequestedAt', null) == null
					&& data.createdAt == storedData.createdAt
					&& isCurrentVersion(data, storedData);
			}

			allow get: if isOwner(userId);
			allow create, update: if isOwner(userId)
				&& isUser(request.resource.data)
				&& (resource == null || canReplaceUser(request.resource.data, resource.data));

			match /medications/{recordId} {
				// Rules have no loops. The length check rejects an element that contains a comma.
				function isTimeList(times) {
					return times is list
						&& times.size() <= 12
						&& (times.size() == 0 || times.join(',').size() == times.size() * 6 - 1)
						&& times.join(',').matches('(([01][0-9]|2[0-3]):[0-5][0-9](,|$))*');
				}

				function isWeekdays(weekdays) {
					return weekdays == 'all'
						|| (weekdays is list && weekdays.size() <= 7 && weekdays.hasOnly([0, 1, 2, 3, 4, 5, 6]));
				}

				// Padding with valid amounts lets all 12 indexes be read.
				function isAmountByTime(amountByTime) {
					let amounts = amountByTime.values().concat([1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1]);
					return isTimeList(amountByTime.keys())
						&& isDoseAmount(amounts[0]) && isDoseAmount(amounts[1]) && isDoseAmount(amounts[2])
						&& isDoseAmount(amounts[3]) && isDoseAmount(amounts[4]) && isDoseAmount(amounts[5])
						&& isDoseAmount(amounts[6]) && isDoseAmount(amounts[7]) && isDoseAmount(amounts[8])
						&& isDoseAmount(amounts[9]) && isDoseAmount(amounts[10]) && isDoseAmount(amounts[11]);
				}

				function isMedication(data) {
					return data.keys().hasOnly([
							'name', 'ingredient', 'strength', 'doseAmount', 'doseUnit', 'times', 'weekdays',
							'startDate', 'endDate', 'status', 'notes', 'scheduleEffectiveAt', 'scheduleUpdatedAt',
							'isAsNeeded', 'intervalDays', 'amountByTime', 'firstDoseAt', 'totalDoseCount',
							'scheduleStart', 'courseStart', 'courseEnd', 'stockAmount', 'stockCountedAt',
							'userId', 'updatedAt', 'deletedAt', 'syncedAt'
						])
						&& isText(data.name, 150)
						&& isOptionalText(data.get('ingredient', null), 1000)
						&& isOptionalText(data.get('strength', null), 60)
						&& isDoseAmount(data.doseAmount)
						&& isDoseUnit(data.doseUnit)
						&& isTimeList(data.times)
						&& isWeekdays(data.weekdays)
						&& isDate(data.startDate)
						&& (data.get('endDate', null) == null || isDate(data.endDate))
						&& data.status in ['active', 'paused']
						&& isOptionalText(data.get('notes', null), 1000)
						&& data.scheduleEffectiveAt is timestamp
						&& isOptionalTimestamp(data.get('scheduleUpdatedAt', null))
						&& isOptionalBoolean(data.get('isAsNeeded', null))
						&& isOptionalInteger(data.get('intervalDays', null), 2, 365)
						&& (data.get('amountByTime', null) == null || isAmountByTime(data.amountByTime))
						&& isOptionalTimestamp(data.get('firstDoseAt', null))
						&& isOptionalInteger(data.get('totalDoseCount', null), 1, 5000)
						&& isOptionalDateTime(data.get('scheduleStart', null))
						&& isOptionalDateTime(data.get('courseStart', null))
						&& isOptionalDateTime(data.get('courseEnd', null))
						&& isOptionalNumber(data.get('stockAmount', null), 0, 100000)
						&& isOptionalTimestamp(data.get('stockCountedAt', null));
				}

				// A deletion is final, and an older schedule or stock count never replaces a newer one.
				function canReplaceMedication(data, storedData) {
					return isCurrentVersion(data, storedData)
						&& (storedData.get('deletedAt', null) == null || data.get('deletedAt', null) != null)
						&& getMillis(data, 'scheduleUpdatedAt') >= getMillis(storedData, 'scheduleUpdatedAt')
						&& getMillis(data, 'stockCountedAt') >= getMillis(storedData, 'stockCountedAt');
				}

				allow read: if isOwner(userId);
				allow create, update: if isOwner(userId)
					&& isSyncedRecord(request.resource.data, userId, recordId)
					&& isMedication(request.resource.data)
					&& (resource == null || canReplaceMedication(request.resource.data, resource.data));
			}

			match /doseEvents/{recordId} {
				function isDoseEvent(data) {
					return data.keys().hasOnly([
							'medicationId', 'scheduledAt', 'status', 'actedAt', 'snoozedUntil', 'recordedAt',
							'isAsNeeded', 'medicationName', 'strength', 'doseAmount', 'doseUnit',
							'userId', 'updatedAt', 'deletedAt', 'syncedAt'
						])
						&& data.medicationId.matches('[A-Za-z0-9_-]{1,64}')
						&& data.scheduledAt is timestamp
						&& data.status in ['pending', 'taken', 'skipped']
						&& isOptionalTimestamp(data.get('actedAt', null))
						&& isOptionalTimestamp(data.get('snoozedUntil', null))
						&& isOptionalTimestamp(data.get('recordedAt', null))
						&& isOptionalBoolean(data.get('isAsNeeded', null))
						&& isText(data.medicationName, 150)
						&& isOptionalText(data.get('strength', null), 60)
						&& isDoseAmount(data.doseAmount)
						&& isDoseUnit(data.doseUnit);
				}

				// Compares (recordedAt, updatedAt), so a generated dose never replaces a recorded one.
				function canReplaceDoseEvent(data, storedData) {
					let difference = getMillis(data, 'recordedAt') - getMillis(storedData, 'recordedAt');
					return difference > 0 || (difference == 0 && isCurrentVersion(data, storedData));
				}

				allow read: if isOwner(userId);
				allow create, update: if isOwner(userId)
					&& isSyncedRecord(request.resource.data, userId, recordId)
					&& isDoseEvent(request.resource.data)
					&& (resource == null || canReplaceDoseEvent(request.resource.data, resource.data));
			}

			match /measurements/{recordId} {
				function isBloodPressure(data) {
					return data.kind == 'bp'
						&& isInteger(data.systolic, 60, 260)
						&& isInteger(data.diastolic, 30, 160)
						&& data.systolic > data.diastolic
						&& isOptionalInteger(data.get('pulse', null), 30, 220)
						&& data.get('glucoseMgDl', null) == null
						&& data.get('context', null) == null
						&& data['class'] in ['normal', 'preHypertension', 'stage1', 'stage2', 'crisis'];
				}

				function isGlucose(data) {
					return data.kind == 'glucose'
						&& isInteger(data.glucoseMgDl, 20, 600)
						&& data.context in ['fasting', 'postMeal', 'random']
						&& data.get('systolic', null) == null
						&& data.get('diastolic', null) == null
						&& data.get('pulse', null) == null
						&& data['class'] in ['low', 'normal', 'altered', 'high'];
				}

				function isMeasurement(data) {
					return data.keys().hasOnly([
							'kind', 'systolic', 'diastolic', 'pulse', 'glucoseMgDl', 'context', 'measuredAt',
							'source', 'class', 'notes', 'userId', 'updatedAt', 'deletedAt', 'syncedAt'
						])
						&& (isBloodPressure(data) || isGlucose(data))
						&& data.measuredAt is timestamp
						&& data.source in ['manual', 'voice']
						&& isOptionalText(data.get('notes', null), 1000);
				}

				allow read: if isOwner(userId);
				allow create, update: if isOwner(userId)
					&& isSyncedRecord(request.resource.data, userId, recordId)
					&& isMeasurement(request.resource.data)
					&& (resource == null || isCurrentVersion(request.resource.data, resource.data));
			}

			match /appointments/{recordId} {
				function isAppointment(data) {
					return data.keys().hasOnly([
							'type', 'title', 'place', 'startsAt', 'reminderOffsetMin', 'status', 'notes',
							'userId', 'updatedAt', 'deletedAt', 'syncedAt'
						])
						&& data.type in ['appointment', 'exam']
						&& isText(data.title, 150)
						&& isOptionalText(data.get('place', null), 200)
						&& data.startsAt is timestamp
						&& data.get('reminderOffsetMin', null) in [null, 60, 1440, 2880]
						&& data.status in ['scheduled', 'done', 'cancelled']
						&& isOptionalText(data.get('notes', null), 1000);
				}

				allow read: if isOwner(userId);
				allow create, update: if isOwner(userId)
					&& isSyncedRecord(request.resource.data, userId, recordId)
					&& isAppointment(request.resource.data)
					&& (resource == null || isCurrentVersion(request.resource.data, resource.data));
			}

			match /consents/{consentId} {
				allow read: if isOwner(userId);
			}

			match /accessLog/{entryId} {
				allow read: if isOwner(userId);
			}
		}

		match /connectionCodes/{code} {
			allow read: if isOwner(resource.data.userId);
		}

		match /pharmacyLinks/{linkId} {
			allow read: if isOwner(resource.data.userId);
		}

		match /pharmacies/{pharmacyId} {
			allow get: if request.auth != null;
		}
	}
}
