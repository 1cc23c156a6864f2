import { CONSENT_CATEGORIES } from '@/constants/consent';
import { getSharing } from '@/db/pharmacy';
import { createPharmacySystem } from '@/test/helpers/pharmacySystem';

/** Accepts the consent for every category through `services`, and returns a new code. */
export async function generateCode({ services, database }) {
	await services.pharmacy.acceptConsent(CONSENT_CATEGORIES);
	await services.pharmacy.generateConnectionCode();
	return (await database.read(getSharing)).connectionCode.code;
}

/** Uploads the records of `app` and links a new pharmacy. Returns its client, with `linkId`. */
export async function linkPharmacy(app, profileOverrides) {
	await app.services.sync.syncNow();
	const pharmacySystem = await createPharmacySystem(profileOverrides);
	const { linkId } = await pharmacySystem.redeemCode(await generateCode(app));
	return { ...pharmacySystem, linkId };
}
