import * as z from 'zod';

import { auth, disableAccount, pharmacies } from '@/functions/src/firebase';
import { pharmacyProfileSchema } from '@/schemas/pharmacyApiRequests';

/** Always creates a new account, so a patient's account can never receive the role. */
async function createAccountWithRole({ email, password, pharmacyId }) {
	const { uid } = await auth.createUser({ email, password });
	await auth.setCustomUserClaims(uid, { role: 'pharmacy', pharmacyId });
}

/**
 * Creates a pharmacy and its first account. Throws when `email` is already in use.
 *
 * @param {{email: string, password: string, profile: object}} options - `profile` is the body of
 *   `PUT /v1/pharmacy`.
 * @returns {Promise<{pharmacyId: string}>}
 */
export async function createPharmacyAccount({ email, password, profile }) {
	const { data: validProfile, error } = pharmacyProfileSchema.safeParse(profile);
	if (error) throw new Error(`The pharmacy profile is invalid.\n${z.prettifyError(error)}`);

	const reference = pharmacies.doc();
	await createAccountWithRole({ email, password, pharmacyId: reference.id });
	await reference.create(validProfile);
	return { pharmacyId: reference.id };
}

/** Adds an account to the existing pharmacy `pharmacyId`, such as to replace a disabled one. */
export async function addPharmacyAccount({ email, password, pharmacyId }) {
	const pharmacy = await pharmacies.doc(pharmacyId).get();
	if (!pharmacy.exists) throw new Error(`No pharmacy has the id "${pharmacyId}".`);
	await createAccountWithRole({ email, password, pharmacyId });
}

/** Disables the pharmacy account `email` and revokes its tokens. The pharmacy keeps its links. */
export async function disablePharmacyAccount(email) {
	const { uid, customClaims } = await auth.getUserByEmail(email);
	if (customClaims?.role !== 'pharmacy') {
		throw new Error(`The account "${email}" does not have the "pharmacy" role.`);
	}
	await disableAccount(uid);
}
