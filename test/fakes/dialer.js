export function createFakeDialer() {
	const dialedNumbers = [];
	return { dialedNumbers, dialNumber: async (phoneNumber) => void dialedNumbers.push(phoneNumber) };
}
