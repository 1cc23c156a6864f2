// These accounts exist only in the Auth emulator, where the seed creates them.
export const DEMO_PATIENT = { email: 'paciente@example.com', password: 'dozelo-demo' };
export const DEMO_PHARMACY = { email: 'farmacia@example.com', password: 'dozelo-demo' };
